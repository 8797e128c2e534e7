import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/atoms/IconButton';
import { PagerFooter } from '../../../components/templates/PagerFooter';
import { useAccount } from '../../../context/AccountContext';
import { radii, sizes } from '../../../theme/dimensions';

interface RunnerFooterProps {
  currentIndex: number;
  length: number;
  onOpenGrid(): void;
  onSubmit(): void;
}

export const RunnerFooter = memo(function RunnerFooter({
  currentIndex,
  length,
  onOpenGrid,
  onSubmit,
}: RunnerFooterProps): ReactElement {
  const { t } = useTranslation();
  const { exam } = useAccount();
  return (
    <PagerFooter
      index={currentIndex}
      length={length}
      onChange={index => exam.showQuestion(index)}
      lastLabel={t('runner.submit')}
      onLastPress={onSubmit}
    >
      <IconButton
        icon={LayoutGridIcon}
        label={t('runner.allQuestions')}
        onPress={onOpenGrid}
        style={styles.gridButton}
      />
    </PagerFooter>
  );
});

const styles = StyleSheet.create({
  gridButton: { width: sizes.button, height: sizes.button, borderRadius: radii.card },
});
