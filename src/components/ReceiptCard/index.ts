export * from './ReceiptCard';
