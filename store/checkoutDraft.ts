import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { ALLERGENS, type Allergen } from '@trundle/shared/allergens';
import type { Profile } from '@trundle/shared/api/account';
import type { IsoTime } from '@trundle/shared/api/common';
import type { Address } from '@trundle/shared/api/geocode';
import type { DeclaredAllergy, Fulfilment } from '@trundle/shared/api/orders';
import { formatPhone } from '@trundle/shared/fields/contact';
import { typedAddress, type TypedAddress } from '../utils/typedAddress';
import type { Basket } from './basketRules';
import { orderPlaced } from './payment';
import { personLeft } from './session';

/** Everything typed or chosen at checkout, apart from the card. */
export interface CheckoutAnswers {
  customerName: string;
  phone: string;
  email: string;
  fulfilment: Fulfilment;
  address: TypedAddress;
  /** Null until the customer picks one. */
  readyAt: IsoTime | null;
  note: string;
  /** The note as it read when the customer said that it is not about an allergy. */
  clearedNote: string;
  allergy: DeclaredAllergy & { declared: boolean; consent: boolean };
}

interface Draft {
  answers: CheckoutAnswers;
  vendorId: string | null;
  /** Null once the order has been placed. */
  sessionId: string | null;
  /** "My allergens" as they stood, so that later ones can be told from those unticked. */
  offered: Allergen[];
}

const FOR_ONE_ORDER = {
  readyAt: null,
  note: '',
  clearedNote: '',
  allergy: { declared: false, allergens: [], details: '', consent: false },
};

const initialState: Draft & { lastAddress: Address | null } = {
  answers: {
    ...FOR_ONE_ORDER,
    customerName: '',
    phone: '',
    email: '',
    fulfilment: 'collection',
    address: typedAddress(),
  },
  vendorId: null,
  sessionId: null,
  offered: [],
  lastAddress: null,
};

export const checkoutDraftSlice = createSlice({
  name: 'checkoutDraft',
  initialState,
  reducers: {
    draftSaved(state, { payload }: PayloadAction<Draft>) {
      // The form goes on changing its own objects, which the store would freeze.
      const { address, allergy } = payload.answers;
      const copies = {
        address: { ...address },
        allergy: { ...allergy, allergens: [...allergy.allergens] },
      };
      return { ...state, ...payload, answers: { ...payload.answers, ...copies } };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(personLeft, () => initialState)
      .addCase(orderPlaced, (state, { payload }) => {
        Object.assign(state.answers, FOR_ONE_ORDER);
        state.sessionId = null;
        state.offered = [];
        state.lastAddress = payload.address ?? state.lastAddress;
      }),
});

export const { draftSaved } = checkoutDraftSlice.actions;

/** What checkout opens with. Consent never carries over to another vendor or to more allergens. */
export function startingAnswers(
  { answers, vendorId, sessionId, offered }: Draft,
  { vendor, session }: Pick<Basket, 'vendor' | 'session'>,
  avoided: Allergen[],
  profile?: Profile,
): CheckoutAnswers {
  const sameVendor = vendorId === vendor.id;
  const unfinished = sameVendor && sessionId !== null;
  const pick = (typed: string, saved = '') => (unfinished ? typed || saved : saved || typed);
  const addressTyped = unfinished && Object.values(answers.address).some(Boolean);

  const { allergy } = answers;
  const added = avoided.filter(each => !unfinished || !offered.includes(each));
  return {
    ...answers,
    ...(!unfinished && FOR_ONE_ORDER),
    customerName: pick(answers.customerName, profile?.name),
    phone: pick(answers.phone, profile && formatPhone(profile.phone)),
    email: pick(answers.email, profile?.email),
    address: typedAddress(
      addressTyped ? answers.address : (profile?.defaultAddress ?? answers.address),
    ),
    fulfilment: sameVendor ? answers.fulfilment : 'collection',
    readyAt: sessionId === session.id ? answers.readyAt : null,
    allergy: {
      declared: allergy.declared || added.length > 0,
      allergens: ALLERGENS.filter(each => allergy.allergens.includes(each) || added.includes(each)),
      details: allergy.details,
      consent: allergy.consent && unfinished && added.length === 0,
    },
  };
}
