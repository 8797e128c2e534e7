import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import ZapIcon from 'lucide-react-native/icons/zap';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { Chip } from '../../../components/atoms/Chip';
import { Icon } from '../../../components/atoms/Icon';
import { TextButton } from '../../../components/atoms/TextButton';
import { ListCard } from '../../../components/molecules/ListCard';
import { ListRow } from '../../../components/molecules/ListRow';
import type { AttemptStarter } from '../../../hooks/useAttemptStarter';
import { getDomainName } from '../../../i18n/domainNames';
import { layout } from '../../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import type { MistakeGroup } from '../mistakeGroups';
import { MistakeRow } from './MistakeRow';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 20;

interface DomainGroupProps {
  group: MistakeGroup;
  starter: AttemptStarter;
  isInitiallyExpanded: boolean;
}

export function DomainGroup({
  group,
  starter,
  isInitiallyExpanded,
}: DomainGroupProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { domain, mistakes, answerCount, accuracyPct, isWeak } = group;
  const nextRowCount = Math.min(ROWS_PER_PAGE, mistakes.length - rowCount);
  const details = [
    t('mistakes.count', { count: mistakes.length }),
    answerCount > 0 && t('mistakes.accuracy', { accuracyPct }),
  ];

  return (
    <ListCard>
      <ListRow
        aria-expanded={isExpanded}
        title={getDomainName(t, domain)}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          <>
            {isWeak && (
              <Chip tone="warning" label={t('mistakes.weak')} maxFontScale={COMPACT_FONT_SCALE} />
            )}
            <Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} />
          </>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        mistakes
          .slice(0, rowCount)
          .map(mistake => <MistakeRow key={mistake.questionId} mistake={mistake} />)}
      {isExpanded && (
        <View style={[layout.splitRow, styles.actions]}>
          {nextRowCount > 0 && (
            <TextButton
              label={t('mistakes.showMore', { rowCount: nextRowCount })}
              onPress={() => setRowCount(rowCount + nextRowCount)}
            />
          )}
          <Button
            isCompact
            style={styles.practice}
            label={t('mistakes.practiceDomain')}
            icon={ZapIcon}
            tone="accentSoft"
            onPress={() => starter.requestAttempt({ mode: 'quick', domainId: domain.id })}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: 10 },
  practice: { marginLeft: 'auto' },
});
