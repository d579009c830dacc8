export function useUnfinishedPurchases(): void {}
