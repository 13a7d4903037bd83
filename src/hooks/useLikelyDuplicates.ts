import { likenessOf, type Contact } from '../../domain/customers/duplicates';
import { isFullPhone, phoneKey } from '../../domain/customers/phone';
import { nameWords } from '../../domain/search';
import { emailSchema } from '../../domain/values';
import { useCustomers } from './useCustomers';

const MOST_SHOWN = 3;

/** Customers who may be the one being typed in, the likeliest first. */
export function useLikelyDuplicates(typed: Contact, ownId: string | undefined) {
  const { name, phone } = typed;
  const email = emailSchema.safeParse(typed.email).data;
  const searches = [
    useCustomers({ q: phoneKey(phone) }, { enabled: isFullPhone(phone) }),
    useCustomers({ q: email }, { enabled: email !== undefined }),
    useCustomers({ q: name }, { enabled: nameWords(name).length > 1 }),
  ];
  const found = new Map(searches.flatMap(({ items }) => items.map((one) => [one.id, one])));
  return [...found.values()]
    .flatMap((customer) => {
      const likeness = customer.id !== ownId && likenessOf(typed, customer);
      return likeness ? [{ customer, likeness }] : [];
    })
    .slice(0, MOST_SHOWN);
}
