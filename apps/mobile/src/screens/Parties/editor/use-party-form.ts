import { TZDate } from '@date-fns/tz';
import { ANNOUNCED_FIELDS, dateField, partyInputSchema, type Party } from '@direct-sales/contract';
import { shiftDay, type CreditRule } from '@direct-sales/domain';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useEffect } from 'react';
import { z } from 'zod';
import { useAppForm, useDates, type AppForm } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import type { PartiesParams } from '../../../navigation/params/parties';
import { putRead, useAppDispatch, useUser, useWrite } from '../../../store';
import { useNoticeToast } from '../use-party-stage';

const MINUTE = 60_000;
const USUAL_TIME = '19:00';
/** How far off a booking's date starts, for her to change. */
const BOOKED_AHEAD_DAYS = 14;

export type Booking = PartiesParams['PartyEditor'];

const formSchema = partyInputSchema
  .omit({ startsAt: true })
  .extend({ day: dateField, time: z.string('Choose a time.') });

export type PartyFormState = AppForm<z.input<typeof formSchema>>;

/** The form for a new party, or for changing one. Its date and time are in her account's time zone. */
export function usePartyForm(party: Party | undefined, creditRule: CreditRule, booking: Booking): PartyFormState {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { timeZone } = useUser();
  const { today } = useDates();
  const createParty = useWrite('createParty');
  const updateParty = useWrite('updateParty');
  const tell = useNoticeToast();
  const { bookedFromId = null, hostId, hostName } = booking ?? {};
  const start = party && new TZDate(Date.parse(party.startsAt), timeZone);

  const form = useAppForm({
    schema: formSchema,
    defaultValues: {
      type: party?.type ?? 'inPerson',
      title: party?.title ?? (hostName ? `${hostName}’s party` : ''),
      day: start ? format(start, 'yyyy-MM-dd') : shiftDay(today(), bookedFromId ? BOOKED_AHEAD_DAYS : 0),
      time: start ? format(start, 'HH:mm') : USUAL_TIME,
      location: party?.location ?? '',
      onlineUrl: party?.onlineUrl ?? '',
      hostIds: party?.hostIds ?? (hostId ? [hostId] : []),
      bookedFromId: party?.bookedFromId ?? bookedFromId,
      taxRateId: party?.taxRateId ?? null,
      creditRule,
      saveAsDefault: false,
    },
    record: party,
    async onSubmit({ day, time, ...entered }, sendChanges) {
      const at = parse(`${day} ${time}`, 'yyyy-MM-dd HH:mm', TZDate.tz(timeZone));
      const unused = entered.type === 'inPerson' ? { onlineUrl: null } : { location: null };
      // The form shows whole minutes, and guests would be told of a start that had moved by seconds.
      const kept = party && Math.floor(Date.parse(party.startsAt) / MINUTE) === at.getTime() / MINUTE;
      const body = { ...entered, ...unused, startsAt: kept ? party.startsAt : new Date(at.getTime()).toISOString() };
      const saved = await (party
        ? sendChanges(body, (changes) => updateParty.send({ params: { id: party.id }, body: changes }))
        : createParty.send({ body }));
      dispatch(putRead('getParty', { params: { id: saved.id } }, saved));
      if (body.saveAsDefault) dispatch(putRead('getDefaultCreditRule', {}, saved.creditRule));
      if (party && ANNOUNCED_FIELDS.some((field) => saved[field] !== party[field])) tell('Party changed.');
      if (party) navigation.goBack();
      else navigation.replace('PartyDetail', { partyId: saved.id });
    },
  });

  // The form may open on a saved copy of her default rule. A newer one replaces it, unless she has begun to change it.
  const { getFieldState, getValues, reset } = form;
  const rule = JSON.stringify(creditRule);
  useEffect(() => {
    if (getFieldState('creditRule').isDirty || JSON.stringify(getValues('creditRule')) === rule) return;
    reset((values) => ({ ...values, creditRule: JSON.parse(rule) as CreditRule }), { keepDirty: true });
  }, [rule, getFieldState, getValues, reset]);

  return form;
}
