import { View } from 'dripsy';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';

import { SendButton } from '@/entities/aiRequest';
import { triggerHaptic, useLayoutClass } from '@/shared/lib';
import { Text, TextField } from '@/shared/ui';

import { GENERATE_COST, MAX_SENTENCE_LENGTH } from '../../config/limits';
import { type NewPictureOptions, updateDraft, useDraftStore } from '../../model/draftStore';
import { StylePicker } from '../StylePicker';
import { ButtonArea } from './ButtonArea';

const WIDE_WINDOW_MAX_WIDTH = 820;

type Props = { errorMessage: string | null; onGenerate(options: NewPictureOptions): void };

export function DescribeForm({ errorMessage, onGenerate }: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const window = useWindowDimensions();
  const layoutClass = useLayoutClass();
  const sentence = useDraftStore(draft => draft.sentence);
  const style = useDraftStore(draft => draft.style);
  const [isValidated, setIsValidated] = useState(false);
  const isLandscape = layoutClass === 'landscape';
  const prompt = sentence.trim();

  function validateSentence(): boolean {
    setIsValidated(true);
    if (prompt === '') {
      triggerHaptic('warning');
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
    return prompt !== '';
  }

  return (
    <View
      sx={{
        flex: 1,
        flexDirection: isLandscape ? 'row' : 'column',
        alignSelf: 'center',
        width: '100%',
        maxWidth: window.width > window.height ? WIDE_WINDOW_MAX_WIDTH : 'column',
      }}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        style={layoutClass === 'tablet' ? { flexGrow: 0 } : { flex: 1 }}
      >
        <View sx={{ gap: 'md', px: 'lg', pb: 'xl' }}>
          <TextField
            label="Describe your picture"
            value={sentence}
            placeholder="e.g. a lighthouse at dusk"
            hint="One sentence is enough."
            error={isValidated && prompt === '' ? 'Say what to draw' : null}
            maxLength={MAX_SENTENCE_LENGTH}
            multiline={!isLandscape}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            onChangeText={text => updateDraft({ sentence: text })}
          />
          <Text role="heading" variant="subheading">
            Style
          </Text>
          <StylePicker value={style} onChange={nextStyle => updateDraft({ style: nextStyle })} />
        </View>
      </ScrollView>
      <ButtonArea>
        <SendButton
          label="Generate"
          cost={GENERATE_COST}
          errorMessage={errorMessage}
          onValidate={validateSentence}
          onSend={() => onGenerate({ mode: 'describe', prompt, regions: null, style })}
        />
      </ButtonArea>
    </View>
  );
}
