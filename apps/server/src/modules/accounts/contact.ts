import type { CodeRequest } from '@city-market/core/api/accounts';
import { parseEmail } from '@city-market/core/email';
import type { Parsed } from '@city-market/core/parsed';
import { parseMobile } from '@city-market/core/phone';
import { invalidFields } from '../../platform/http/api-error';
import type { MessageChannel } from '../../platform/messaging/messenger';

/** What a person signs in with, in its one normal form. */
export interface Contact {
  channel: MessageChannel;
  address: string;
}

/** The clean value of a typed field, or a refusal that names the field. */
export function validField<Value>(field: string, parsed: Parsed<Value>): Value {
  if (!parsed.ok) throw invalidFields({ [field]: parsed.problem });
  return parsed.value;
}

export function contactOf({ phone, email, country }: CodeRequest): Contact {
  if (phone && email) throw invalidFields({ phone: 'invalid', email: 'invalid' });
  if (email) return { channel: 'email', address: validField('email', parseEmail(email)) };
  if (phone) return { channel: 'phone', address: validField('phone', parseMobile(phone, country)) };
  throw invalidFields({ phone: 'required', email: 'required' });
}
