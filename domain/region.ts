export const FUNCTIONS_REGION = 'asia-south1';
