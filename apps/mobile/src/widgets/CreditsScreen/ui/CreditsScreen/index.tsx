import { View } from 'dripsy';
import { type ReactElement, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBalance, useCredits, useLiveBalance } from '@/entities/credits';
import { BalanceHero, PackList, PurchaseHistory, UnredeemedNotice } from '@/features/purchase';
import { useIsOnline } from '@/shared/api';
import { useAppRouter, useLayoutClass } from '@/shared/lib';
import { Button, EmptyState, LoadingState, Notice, Screen, ScreenHeader } from '@/shared/ui';

export function CreditsScreen(): ReactElement {
  const router = useAppRouter();
  const insets = useSafeAreaInsets();
  const isLandscape = useLayoutClass() === 'landscape';
  const isOnline = useIsOnline();
  const balance = useBalance();
  const { data: credits, isLoading, isError, refetch } = useCredits();
  const isHistoryStale = credits !== undefined && credits.balance !== balance;
  useLiveBalance(true);

  useEffect(() => {
    if (isHistoryStale) {
      void refetch();
    }
  }, [balance, isHistoryStale, refetch]);

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title="Credits" onBack={router.goBack} />
      <View sx={{ flex: 1, flexDirection: 'row' }}>
        {isLandscape && (
          <View sx={{ width: '40%' }}>
            <BalanceHero />
          </View>
        )}
        <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
          {!isLandscape && <BalanceHero />}
          <View sx={{ alignSelf: 'center', width: '100%', maxWidth: 'column', gap: 'sm', p: 'lg', pt: 'sm' }}>
            <UnredeemedNotice />
            {!isOnline && <Notice tone="warning" icon="wifi-off" message="You're offline. Connect to buy credits." />}
            {isOnline && isError && credits && (
              <Notice
                tone="error"
                message="Can't refresh your credits right now."
                action={{ label: 'Retry', onPress: refetch }}
              />
            )}
            {isOnline && isError && !credits && (
              <EmptyState
                isError
                title="Can't load the packs"
                message="Check your connection and try again."
                sx={{ p: 0 }}
              >
                <Button label="Retry" onPress={() => void refetch()} />
              </EmptyState>
            )}
            {isLoading && <LoadingState label="Loading packs" />}
            {credits && <PackList packs={credits.packs} />}
            {credits && <PurchaseHistory entries={credits.history} />}
          </View>
        </ScrollView>
      </View>
    </Screen>
  );
}
