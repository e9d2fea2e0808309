export type { BackgroundWork } from './backgroundWork';
export type { Billing, PurchaseOutcome, StorePack, StorePurchase } from './billing';
export { ServicesContext, useServices } from './context';
export type { FileStore, UploadPart } from './fileStore';
export type { PhotoLibrary, PhotoPicker, PickedPhoto, Sharing } from './photos';
export type { Network, SecureStore, ServerConnection, Services } from './services';
