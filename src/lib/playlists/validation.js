import { UserError } from '../errors';
import { getNameError, MAX_RULE_COUNT } from '../limits';
import { isValidRule, SMART_ORDERS } from './smartRules';

export const RULE_COUNT_MESSAGE = `A playlist can have at most ${MAX_RULE_COUNT} rules.`;

export function parsePlaylistName(name) {
  const message = getNameError(name);
  if (message !== null) {
    throw new UserError(message);
  }
  return name.trim();
}

export function assertSmartCriteria(rules, order) {
  if (rules.length > MAX_RULE_COUNT) {
    throw new UserError(RULE_COUNT_MESSAGE);
  }
  if (!rules.every(isValidRule) || !SMART_ORDERS.includes(order)) {
    throw new RangeError(
      `rules and order must be valid, received ${JSON.stringify({ rules, order })}`,
    );
  }
}
