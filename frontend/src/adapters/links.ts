/** Hands over to another app. Each method rejects when the device has no app for it. */
export interface LinkAdapter {
  openDialer(phone: string, extension?: string | null): Promise<void>;
  openSmsComposer(phone: string, body: string): Promise<void>;
  openMailComposer(address: string, subject: string, body: string): Promise<void>;
  openInAppBrowser(url: string): Promise<void>;
  openShareSheet(message: string): Promise<void>;
}
