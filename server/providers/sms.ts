export interface SmsGateway {
  /** Throws when the gateway did not take the message. */
  send(phone: string, text: string): Promise<void>;
}
