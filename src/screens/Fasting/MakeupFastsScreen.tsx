import React from 'react';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import BrandCard from '../../components/BrandCard';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import {useMakeupSummary} from '../../components/Fasting/useMakeupSummary';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenList from '../../components/Layout/ScreenList';
import NavigationRow from '../../components/NavigationRow';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import type {MakeupEntry} from '../../model/fasting/makeupFasts';
import {selectMakeupLedger} from '../../store/fasting/fastingSelectors';
import type {RootScreenProps} from '../../types/routes';

const MakeupFastsScreen: React.FC<RootScreenProps<'MakeupFasts'>> = ({
  navigation,
}) => {
  const {t, today, formatCount, formatGregorianDate, joinDetails} =
    useLocalization();
  const {entries} = useAppSelector(selectMakeupLedger);
  const priorCount = useAppSelector(
    state => state.settings.priorMakeupFastCount,
  );
  const summary = useMakeupSummary();

  const renderEntry = ({
    fastLog,
    delta,
    balance,
  }: MakeupEntry): React.ReactElement => (
    <Card hasRows>
      <NavigationRow
        icon={delta === 1 ? 'add' : 'check'}
        badgeTone={delta === 1 ? 'info' : 'primary'}
        title={formatGregorianDate(fastLog.date, 'long')}
        subtitle={joinDetails([
          delta === 1
            ? t(`fasting.statuses.${fastLog.status}`)
            : t('fasting.makeup.entryMadeUp'),
          delta === 0
            ? t('fasting.makeup.nothingOwed')
            : t('fasting.makeup.remaining', {balance}),
        ])}
        onPress={() => navigation.navigate('FastSheet', {date: fastLog.date})}
      />
    </Card>
  );

  return (
    <ScreenLayout title={t('fasting.makeup.title')} hasBackButton>
      <ScreenList
        data={[...entries].reverse()}
        keyExtractor={entry => entry.fastLog.date}
        renderItem={({item}) => renderEntry(item)}
        ListHeaderComponent={
          <>
            <BrandCard>
              <View>
                <AppText variant="heading" color="onBrand">
                  {summary.title}
                </AppText>
                <AppText variant="caption" color="onBrandAccent">
                  {summary.subtitle}
                </AppText>
              </View>
            </BrandCard>
            <Card hasRows>
              <NavigationRow
                icon="history"
                badgeTone="accent"
                title={t('fasting.makeup.prior')}
                value={
                  priorCount > 0 ? formatCount(priorCount) : t('common.notSet')
                }
                onPress={() => navigation.navigate('PriorMakeupFastsSheet')}
              />
            </Card>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="fasting"
            title={t('fasting.makeup.emptyTitle')}
            message={t('fasting.makeup.emptyMessage')}
            action={{
              label: t('fasting.empty.action'),
              icon: 'add',
              onPress: () => navigation.navigate('FastSheet', {date: today}),
            }}
          />
        }
      />
    </ScreenLayout>
  );
};

export default MakeupFastsScreen;
