import { MAX_DAY_NOTE_LENGTH, SICK } from '@health-trends/core/tags';
import { addDays } from '@health-trends/core/time';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, LinkButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { FooterError } from '@/components/FooterError';
import { Pills } from '@/components/Pills';
import { Text } from '@/components/Text';
import { useFormExit } from '@/components/useFormExit';
import { formatDay } from '@/format/dates';
import { Sheet } from '@/layouts/Sheet.layout';
import type { ScreenProps } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { TagChip } from './components/TagChip';
import { useTagForm } from './useTagForm';

const NOTE_BOX = { minHeight: 88 };

export function TagsSheet({ navigation, route }: ScreenProps<'Tags'>) {
  const today = useToday();
  const [date, setDate] = useState(route.params.date);
  const form = useTagForm(date);
  const finish = useFormExit(form.isUnsaved, 'What you typed has not been saved.');
  // In the morning, most of what explains the night happened yesterday.
  const dates = route.params.date === today ? [addDays(today, -1), today] : null;

  return (
    <Sheet
      title={dates ? 'Tags' : `Tags, ${formatDay(date, today)}`}
      onClose={navigation.goBack}
      footer={
        <>
          {form.didSaveFail && <FooterError message="That could not be saved. Check your free space." />}
          <Button label="Done" onPress={() => void form.saveRest().then((isSaved) => isSaved && finish())} />
        </>
      }
    >
      {dates && (
        <Pills
          label="Day"
          options={dates.map((value) => ({ value, label: formatDay(value, today) }))}
          selected={date}
          onSelect={setDate}
        />
      )}
      <Card>
        <View className="flex-row flex-wrap gap-2">
          {form.offered.map((tag) => (
            <TagChip
              key={tag}
              tag={tag}
              isOn={form.chosen.includes(tag)}
              onChange={(isOn) => form.changeTag(tag, isOn)}
            />
          ))}
        </View>
        <Text variant="secondary">
          {form.chosen.includes(SICK)
            ? 'A sick day keeps its own scores, and is left out of what is usual for you.'
            : 'Tag the day on which it happened: an evening drink belongs to that evening’s date.'}
        </Text>
      </Card>
      <Card>
        <Field
          label="Your own tag"
          placeholder="Sauna, night shift…"
          value={form.name}
          error={form.nameError}
          onChangeText={form.changeName}
          onSubmitEditing={() => void form.addTag()}
          returnKeyType="done"
        />
        {form.name !== '' && (
          <View className="-my-2">
            <LinkButton label="Add tag" onPress={() => void form.addTag()} />
          </View>
        )}
        <Field
          label="Note"
          value={form.note}
          onChangeText={form.changeNote}
          maxLength={MAX_DAY_NOTE_LENGTH}
          multiline
          textAlignVertical="top"
          style={NOTE_BOX}
        />
        {form.note.length >= MAX_DAY_NOTE_LENGTH && (
          <Text variant="secondary">A note holds {MAX_DAY_NOTE_LENGTH} characters.</Text>
        )}
      </Card>
      <Text variant="caption" className="px-2">
        Tags and notes are never sent to the server.
      </Text>
    </Sheet>
  );
}
