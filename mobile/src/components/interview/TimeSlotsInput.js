import { MAX_INTERVIEW_LEAD_DAYS, MAX_INTERVIEW_TIMES } from '@chairwell/common/applicationLimits.js';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { formatPickerValue } from '../../utils/pickerValues';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { suggestTimeSlot } from './timeSlots';

function TimeSlotRow({ number, slot, onChange, onRemove }) {
  const { t } = useTranslation('interviews');
  const { languageTag } = useFormatters();
  const weekday = new Intl.DateTimeFormat(languageTag, { weekday: 'long' }).format(parseISO(slot.date));
  return (
    <Column gap="xs">
      <Row style={styles.heading}>
        <Text variant="label">{t('slot.title', { number, weekday })}</Text>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            fill="transparent"
            label={t('slot.remove', { number })}
            onPress={onRemove}
          />
        )}
      </Row>
      <Row>
        <Column isFlexible>
          <DateField
            label={t('slot.date', { number })}
            value={slot.date}
            minDate={formatPickerValue(new Date(), 'date')}
            maxDate={formatPickerValue(addDays(new Date(), MAX_INTERVIEW_LEAD_DAYS - 1), 'date')}
            onChange={(date) => onChange({ ...slot, date })}
          />
        </Column>
        <Column isFlexible>
          <DateField
            mode="time"
            label={t('slot.time', { number })}
            value={slot.time}
            onChange={(time) => onChange({ ...slot, time })}
          />
        </Column>
      </Row>
    </Column>
  );
}

export function TimeSlotsInput({ value: slots, onChange }) {
  const { t } = useTranslation('interviews');

  function replaceSlot(replacedIndex, newSlot) {
    onChange(slots.map((slot, index) => (index === replacedIndex ? newSlot : slot)));
  }

  function removeSlot(removedIndex) {
    onChange(slots.filter((slot, index) => index !== removedIndex));
  }

  return (
    <>
      {slots.map((slot, index) => (
        <TimeSlotRow
          key={index}
          number={index + 1}
          slot={slot}
          onChange={(newSlot) => replaceSlot(index, newSlot)}
          onRemove={slots.length > 1 ? () => removeSlot(index) : undefined}
        />
      ))}
      {slots.length < MAX_INTERVIEW_TIMES && (
        <Button
          variant="ghost"
          icon="add"
          label={t('slot.add')}
          onPress={() => onChange([...slots, suggestTimeSlot(slots.at(-1))])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
