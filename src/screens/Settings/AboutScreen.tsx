import React from 'react';
import {View} from 'react-native';
import {version} from '../../../package.json';
import AppText from '../../components/AppText';
import StarEmblem from '../../components/Artwork/StarEmblem';
import BrandCard from '../../components/BrandCard';
import Icon from '../../components/Icon';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import PreferenceRow from '../../components/PreferenceRow';
import RowGroup from '../../components/RowGroup';
import {useLocalization} from '../../contexts/LocalizationContext';

const CREDITS = ['quran', 'cities', 'names', 'fonts', 'icons'] as const;

const AboutScreen: React.FC = () => {
  const {t, formatDigits} = useLocalization();

  return (
    <ScreenLayout title={t('about.title')} hasBackButton>
      <ScreenScrollView>
        <BrandCard>
          <StarEmblem
            size={112}
            fillColor="onBrandAccent"
            outlineColor="brandHighlight">
            <Icon id="fasting" color="sheetHeader" size={34} />
          </StarEmblem>
          <View>
            <AppText variant="title" color="onBrand" isCentered>
              {t('common.appName')}
            </AppText>
            <AppText color="onBrandMuted" isCentered>
              {t('about.meaning')}
            </AppText>
            <AppText variant="caption" color="onBrandAccent" isCentered>
              {t('about.version', {
                version: version.split('.').map(formatDigits).join('.'),
              })}
            </AppText>
          </View>
        </BrandCard>
        <RowGroup>
          <PreferenceRow
            icon="privacy"
            title={t('about.privacy.title')}
            subtitle={t('about.privacy.message')}
          />
        </RowGroup>
        <RowGroup title={t('about.creditsTitle')}>
          {CREDITS.map(credit => (
            <PreferenceRow
              key={credit}
              title={t(`about.credits.${credit}.title`)}
              subtitle={t(`about.credits.${credit}.source`)}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </ScreenLayout>
  );
};

export default AboutScreen;
