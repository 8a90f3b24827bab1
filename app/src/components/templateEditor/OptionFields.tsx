import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DraftOption } from '../../services/templates/draftContent';
import { insertOption, removeOption, renameOption } from '../../services/templates/questionFields';
import { showUndoToast } from '../common/showUndoToast';
import { Button, Column, Field, IconButton, TextField } from '../ui';
import type { QuestionFieldProps } from './QuestionFieldProps';

export function OptionFields({ editor, question, onEdit }: QuestionFieldProps) {
  const { t } = useTranslation();
  const [addedOptionId, setAddedOptionId] = useState<string>();

  function addOption() {
    const id = editor.createId();
    setAddedOptionId(id);
    onEdit((current) => insertOption(current, { id, text: '' }));
  }

  function deleteOption(option: DraftOption, index: number) {
    onEdit((current) => removeOption(current, option.id));
    if (option.text === '') return;
    showUndoToast(t, t('templates.options.removed'), () =>
      onEdit((current) => insertOption(current, option, index)),
    );
  }

  return (
    <Column>
      <Field label={t('templates.options.title')} error={editor.getError(question.id, 'options')}>
        {question.options.map((option, index) => {
          const number = index + 1;
          const label = t('templates.options.label', { number });
          return (
            <TextField
              key={option.id}
              label={label}
              isLabelHidden
              placeholder={label}
              value={option.text}
              autoFocus={option.id === addedOptionId}
              onChangeText={(text) => onEdit((current) => renameOption(current, option.id, text))}
              trailing={
                <IconButton
                  icon={X}
                  color="textMuted"
                  label={t('templates.options.remove', { number })}
                  onPress={() => deleteOption(option, index)}
                />
              }
            />
          );
        })}
      </Field>
      <Button
        variant="link"
        icon={Plus}
        label={t('templates.options.add')}
        onPress={addOption}
        style={styles.add}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start' },
});
