import type { FileContent } from '../services';
import type { DateOrder } from '@/domain/date-order';
import type { SignInReply, SignInRequest, Tokens } from '@/protocol/auth';
import type { EmailReply, EmailRequest } from '@/protocol/email';
import type { CurrencyPair, DatedRate } from '@/protocol/fx';
import type { ReceiptFields } from '@/protocol/ocr';
import type { PullQuery, PullReply, PushedRecord, PushReply } from '@/protocol/sync';

/** The backend's calls. Each rejects with an ApiError, and all but `signIn` need a session. */
export interface ApiClient {
  /** Does not store the tokens that it returns. */
  signIn(request: SignInRequest): Promise<SignInReply>;
  signOut(): Promise<void>;
  pushRecords(records: PushedRecord[]): Promise<PushReply>;
  pullRecords(query: PullQuery): Promise<PullReply>;
  uploadFile(fileId: string, file: FileContent): Promise<void>;
  downloadFile(fileId: string): Promise<FileContent>;
  listSeriesLetters(): Promise<string[]>;
  takeOverSeries(seriesLetter: string): Promise<void>;
  deleteAccountData(): Promise<void>;
  recogniseReceipt(image: FileContent, dateOrder: DateOrder): Promise<ReceiptFields>;
  getExchangeRate(pair: CurrencyPair): Promise<DatedRate>;
  isEmailAvailable(): Promise<boolean>;
  /** Resolves once the SMTP server has accepted the e-mail. */
  sendEmail(request: EmailRequest): Promise<EmailReply>;
}

/** Where an ApiClient reads and rotates the session's tokens. */
export interface TokenStore {
  getTokens(): Tokens | null;
  /** Null records that the server has ended the session. */
  setTokens(tokens: Tokens | null): Promise<void>;
}
