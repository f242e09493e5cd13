import { countries } from '@city-market/core/countries';
import { eventLimits } from '@city-market/core/tickets';
import { useState, type ReactNode } from 'react';
import { NoOwnEvents } from '@/components/seller-events/own-event-list';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useCheckIn, useOwnEvent, useOwnEvents } from '@/hooks/seller-events';
import { sellerEventMessages } from '@/i18n/messages/seller-events';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { Scanner } from './scanner';
import { Verdict } from './verdict';

function Door({ eventId }: { eventId: string }): ReactNode {
  const t = useMessages(sellerEventMessages);
  const { data: event } = useOwnEvent(eventId);
  const checkIn = useCheckIn(eventId);
  const [typed, setTyped] = useState('');
  const ready = typed.trim() !== '' && !checkIn.isPending;

  function checkTyped(): void {
    if (ready) checkIn.mutate(typed, { onSuccess: () => setTyped('') });
  }

  return (
    <>
      {event && (
        <Text variant="subheading" align="center">
          {t('checkedIn', { checkedIn: event.checkedIn, issued: event.issued })}
        </Text>
      )}
      <Scanner
        paused={!checkIn.isIdle}
        onCode={(code) => checkIn.mutate(code.slice(0, eventLimits.typedCodeLength))}
      />
      <Verdict checkIn={checkIn} />
      <TextField
        ltr
        icon="keypad-outline"
        label={t('code')}
        hint={t('codeHint')}
        value={typed}
        maxLength={eventLimits.typedCodeLength}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={setTyped}
        onSubmitEditing={checkTyped}
      />
      <Button
        label={t('check')}
        loading={checkIn.isPending}
        disabled={!ready}
        onPress={checkTyped}
      />
    </>
  );
}

export function CheckInScreen(): ReactNode {
  const t = useMessages(sellerEventMessages);
  const format = useFormat();
  const events = useOwnEvents('current');
  const [chosenId, setChosenId] = useState<string>();
  const eventId = chosenId ?? events.items[0]?.id;
  const options = events.items.map(({ id, title, startsAt, country }) => ({
    value: id,
    label: title,
    hint: format.dateTime(startsAt, countries[country].timeZone),
  }));

  return (
    <Screen form title={t('checkIn')}>
      <QueryState query={events}>
        {() =>
          eventId ? (
            <>
              <SelectField
                label={t('event')}
                value={eventId}
                options={options}
                onChange={setChosenId}
              />
              <Door key={eventId} eventId={eventId} />
            </>
          ) : (
            <NoOwnEvents when="current" />
          )
        }
      </QueryState>
    </Screen>
  );
}
