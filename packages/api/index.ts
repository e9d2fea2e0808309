export type PackId = 'credits_10' | 'credits_50' | 'credits_150';
