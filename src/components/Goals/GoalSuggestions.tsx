import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import NavigationRow from '../NavigationRow';
import RowGroup from '../RowGroup';
import {CATEGORY_APPEARANCES} from './categoryAppearance';

const SUGGESTIONS = [
  {id: 'mulk', category: 'memorisation', target: 30},
  {id: 'fajr', category: 'prayer', target: 40},
  {id: 'iftar', category: 'charity', target: 10},
] as const;

const GoalSuggestions: React.FC = () => {
  const {t} = useLocalization();
  const navigation = useNavigation();

  return (
    <RowGroup title={t('goals.suggestions.title')}>
      {SUGGESTIONS.map(({id, category, target}) => {
        const template = {
          category,
          target,
          title: t(`goals.suggestions.${id}.title`),
          unit: t(`goals.suggestions.${id}.unit`),
        };
        const {icon, tone} = CATEGORY_APPEARANCES[category];
        return (
          <NavigationRow
            key={id}
            icon={icon}
            badgeTone={tone}
            title={template.title}
            onPress={() => navigation.navigate('GoalSheet', {template})}
          />
        );
      })}
    </RowGroup>
  );
};

export default GoalSuggestions;
