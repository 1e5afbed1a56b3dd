import React from 'react';
import {View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import type {Backup} from '../../model/backup/backupFormat';
import {selectSettings} from '../../store/settings/settingsSlice';
import {getDateOfInstant} from '../../utils/localDate';
import AppText from '../AppText';
import ConfirmDialog from '../ConfirmDialog';
import {layoutStyles} from '../layoutStyles';
import Notice from '../Notice';

const COUNTED_SECTIONS = [
  'prayerLogs',
  'fastLogs',
  'readingLogs',
  'journalEntries',
  'goals',
  'charityRecords',
] as const;

interface ImportDialogProps {
  backup: Backup;
  canLock: boolean;
  onConfirm(): void;
  onCancel(): void;
}

const ImportDialog: React.FC<ImportDialogProps> = ({
  backup,
  canLock,
  onConfirm,
  onCancel,
}) => {
  const {t, formatCount, formatGregorianDate} = useLocalization();
  const {onboarded, journalLock} = useAppSelector(selectSettings);
  const arrivesUnlocked =
    backup.settings.journalLock && !canLock && !journalLock;

  return (
    <ConfirmDialog
      icon="importData"
      title={t('backup.confirm.title')}
      message={t('backup.confirm.message')}
      confirmLabel={t(
        onboarded ? 'backup.confirm.replace' : 'backup.confirm.restore',
      )}
      isDestructive={onboarded}
      onConfirm={onConfirm}
      onCancel={onCancel}>
      <View>
        {backup.exportedAt && (
          <AppText variant="label">
            {t('backup.confirm.exportedOn', {
              date: formatGregorianDate(
                getDateOfInstant(new Date(backup.exportedAt)),
                'long',
              ),
            })}
          </AppText>
        )}
        {COUNTED_SECTIONS.map(section => (
          <View key={section} accessible style={layoutStyles.row}>
            <AppText color="textMuted" style={layoutStyles.fill}>
              {t(`backup.sections.${section}`)}
            </AppText>
            <AppText variant="label" typeface="numeric">
              {formatCount(backup[section].length)}
            </AppText>
          </View>
        ))}
      </View>
      {arrivesUnlocked && (
        <Notice
          tone="accent"
          icon="lock"
          message={t('backup.confirm.arrivesUnlocked')}
        />
      )}
    </ConfirmDialog>
  );
};

export default ImportDialog;
