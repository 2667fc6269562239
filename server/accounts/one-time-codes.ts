import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../contract/accounts';
import { MS_PER_MINUTE } from '../../src/domain/units';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import type { RateLimiter } from '../http/rate-limiter';
import type { KeyedHash } from '../keyed-hash';
import type { CodeMailer, CodePurpose, CodeRequest } from './code-mailer';

const CODE_DIGIT_COUNT = 6;
const MAX_GUESS_COUNT = 5;

interface CodeGuess {
  purpose: CodePurpose;
  email: string;
  code: string;
}

/** Proves that someone reads an address's mail. Never looks at accounts, so it cannot reveal who has one. */
export class OneTimeCodes {
  constructor(
    private readonly database: Database,
    private readonly mailer: CodeMailer,
    private readonly rateLimiter: RateLimiter,
    private readonly computeHash: KeyedHash,
  ) {}

  /** When the mail fails, the previous code stays valid and the address's limits are not used up. */
  async issueCode(request: CodeRequest, clientKey: string): Promise<void> {
    const { purpose, email } = request;
    await this.rateLimiter.consumeQuota('codesPerClient', clientKey);
    await this.rateLimiter.consumeQuota('codesPerAddress', email);
    await this.rateLimiter.consumeQuota('dailyCodesPerAddress', email);

    const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
    try {
      await this.mailer.sendCode(request, code);
    } catch (error) {
      await this.rateLimiter.refundQuota('codesPerAddress', email);
      await this.rateLimiter.refundQuota('dailyCodesPerAddress', email);
      throw error;
    }

    const expiresAt = new Date(Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MS_PER_MINUTE);
    await this.database.query(
      `INSERT INTO one_time_codes (email_hash, code_hash, remaining_guess_count, expires_at)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, remaining_guess_count = $3, expires_at = $4`,
      [this.computeHash(email), this.computeHash(purpose, email, code), MAX_GUESS_COUNT, expiresAt],
    );
  }

  /** Throws unless the guess is correct. One statement counts and checks it, so parallel guesses queue. */
  async redeemCode({ purpose, email, code }: CodeGuess, clientKey: string): Promise<void> {
    await this.rateLimiter.consumeQuota('guessesPerClient', clientKey);
    const [guess] = await this.database.query<{ isCorrect: boolean }>(
      `UPDATE one_time_codes
       SET remaining_guess_count = CASE WHEN code_hash = $2 THEN 0 ELSE remaining_guess_count - 1 END
       WHERE email_hash = $1 AND remaining_guess_count > 0 AND expires_at > $3
       RETURNING code_hash = $2 AS "isCorrect"`,
      [this.computeHash(email), this.computeHash(purpose, email, code), new Date()],
    );
    if (!guess) throw new ApiError('codeExpired', 'The address has no valid code.');
    if (!guess.isCorrect) throw new ApiError('codeIncorrect', 'The code is incorrect.');
  }

  async deleteExpiredCodes(): Promise<void> {
    await this.database.query('DELETE FROM one_time_codes WHERE expires_at <= $1', [new Date()]);
  }
}
