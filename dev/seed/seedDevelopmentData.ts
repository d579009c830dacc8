export async function seedDevelopmentData(): Promise<void> {}
