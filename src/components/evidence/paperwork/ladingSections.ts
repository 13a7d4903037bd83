import type { LadingField } from '../../../../domain/paperwork/ladingForm';
import type { IconName } from '../../primitives/Icon';
import type { TextFieldProps } from '../../ui/fields/TextField';

/** Each row's fields stand side by side where there is room. */
export const LADING_SECTIONS = [
  {
    name: 'customer',
    icon: 'person-outline',
    rows: [['customerName', 'customerPhone'], ['customerEmail', 'notify'], ['origin'], ['dest']],
  },
  {
    name: 'shipment',
    icon: 'calendar-outline',
    rows: [
      ['agreedPickup', 'agreedDelivery'],
      ['actualPickup', 'specialServices'],
      ['guaranteedService', 'minimumLoad'],
    ],
  },
  {
    name: 'carrier',
    icon: 'business-outline',
    rows: [['carrierName', 'carrierAddress'], ['vehicle', 'crewLead'], ['otherCarriers']],
  },
  {
    name: 'charges',
    icon: 'cash-outline',
    rows: [
      ['revisedTotal', 'paymentForms'],
      ['paymentTerms', 'thirdPartyInsurance'],
    ],
  },
] as const satisfies readonly {
  name: string;
  icon: IconName;
  rows: readonly (readonly LadingField[])[];
}[];

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const INPUTS: Partial<Record<LadingField, Partial<TextFieldProps>>> = {
  customerName: { autoCapitalize: 'words', autoCorrect: false },
  customerPhone: { inputMode: 'tel' },
  customerEmail: EMAIL_INPUT,
  revisedTotal: { inputMode: 'decimal' },
};
