import type { Control } from 'react-hook-form';
import type { Rates } from '../../../../domain/accounts/company';
import type { TypedRates } from '../../../../domain/estimates/ratesForm';

export interface RatesCardProps {
  control: Control<TypedRates, unknown, Rates>;
  onSubmit: () => void;
}
