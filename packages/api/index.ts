export type PackId = 'credits_10' | 'credits_50' | 'credits_150';
export type EditMode = 'fix' | 'add' | 'replace';
export type PictureStyle = 'simple' | 'pencil' | 'watercolor' | 'crayon' | 'manga';
export type ReportReason = string;
export type ErrorCode =
  | 'invalid_request'
  | 'invalid_receipt'
  | 'insufficient_credits'
  | 'duplicate_request'
  | 'payload_too_large'
  | 'model_refused'
  | 'rate_limited'
  | 'model_failed'
  | 'unavailable'
  | 'model_timeout';
export type ErrorBody = { code: ErrorCode; message: string };
export type Pack = { id: PackId; credits: number; price: number; currency: string };
export type LedgerEntry = {
  id: string;
  delta: number;
  reason: 'grant' | 'purchase' | 'charge' | 'refund' | 'transfer';
  ref: string;
  at: string;
};
export type BalanceResponse = { balance: number };
export type CancelResponse = { balance: number; charged: boolean };
export type CreditsResponse = { balance: number; packs: Pack[]; history: LedgerEntry[]; modelProviderName: string };
export type ImagesResponse = { images: string[]; balance: number };
export type EditRequest = {
  installId: string;
  requestId?: string;
  mode: EditMode;
  prompt?: string | null;
  style?: PictureStyle | null;
  versions: number;
  lineWidth?: number | null;
  palette?: string | null;
  image: string;
  mask: string;
};
export type DescribeRequest = {
  installId: string;
  requestId?: string;
  prompt: string;
  style: PictureStyle;
  versions: number;
  width?: number;
  height?: number;
};
export type LayoutRequest = Omit<DescribeRequest, 'prompt' | 'style'> & {
  prompt?: string | null;
  style?: PictureStyle | null;
  regions: { name: string; box: { x: number; y: number; w: number; h: number } }[];
};
export type RedeemRequest = { installId: string; packId: PackId; orderId: string; receipt: string };
export type ReportRequest = { installId: string; requestId: string; reason: ReportReason; prompt?: string | null };
