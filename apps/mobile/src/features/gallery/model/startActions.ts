/** The ways to start a drawing, which the empty and the full Gallery both offer. */
export type StartActions = {
  onNewBlank(): void;
  onChoosePageShape(): void;
  onDescribe(): void;
  onCircleLayout(): void;
  onImportPhoto(): void;
};
