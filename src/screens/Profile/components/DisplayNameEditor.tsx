import { useMutation } from '@tanstack/react-query';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { IconButton } from '../../../components/atoms/IconButton';
import { SecondaryText } from '../../../components/atoms/SecondaryText';
import { ErrorNotice } from '../../../components/molecules/ErrorNotice';
import { TextField } from '../../../components/molecules/TextField';
import { Sheet, SheetHeader } from '../../../components/organisms/Sheet';
import { useAccount } from '../../../context/AccountContext';
import {
  DISPLAY_NAME_LENGTH,
  type DisplayNameError,
  normalizeDisplayName,
  validateDisplayName,
} from '../../../domain/displayName';
import type { ProfileUpdate } from '../../../domain/models';
import { hasErrorCode } from '../../../services/api/ApiError';

/** The edit button and its form. The draft stays when the sheet is dismissed. */
export function DisplayNameEditor({ displayName }: { displayName: string }): ReactElement {
  const { t } = useTranslation();
  const { profileSync } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(displayName);
  const [validationError, setValidationError] = useState<DisplayNameError | null>(null);
  const closeSheet = (): void => setIsOpen(false);

  const save = useMutation({
    mutationFn: (update: ProfileUpdate) => profileSync.updateProfile(update),
    onSuccess: closeSheet,
    onError: error => {
      if (hasErrorCode(error, 'validation_error')) {
        setValidationError('controlCharacter');
      }
    },
  });

  const changeDraft = (text: string): void => {
    setDraft(text);
    setValidationError(null);
    save.reset();
  };

  const saveDraft = (): void => {
    const normalizedName = normalizeDisplayName(draft);
    const error = validateDisplayName(normalizedName);
    setValidationError(error);
    if (!error) {
      save.mutate({ displayName: normalizedName });
    }
  };

  return (
    <>
      <IconButton
        icon={PencilIcon}
        tone="onBrand"
        label={t('displayName.edit')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet label={t('displayName.edit')} onClose={closeSheet}>
          <SheetHeader title={t('displayName.label')} onClose={closeSheet} />
          <SecondaryText>{t('displayName.hint', DISPLAY_NAME_LENGTH)}</SecondaryText>
          <TextField
            label={t('displayName.label')}
            errorMessage={
              validationError && t(`displayName.${validationError}`, DISPLAY_NAME_LENGTH)
            }
            value={draft}
            onChangeText={changeDraft}
            onSubmitEditing={saveDraft}
            enterKeyHint="done"
            autoCorrect={false}
            autoFocus
          />
          {!validationError && <ErrorNotice error={save.error} />}
          <Button label={t('common.save')} isLoading={save.isPending} onPress={saveDraft} />
        </Sheet>
      )}
    </>
  );
}
