import React from 'react';
import JournalGate from '../../components/Journal/JournalGate';
import JournalList from '../../components/Journal/JournalList';

const JournalScreen: React.FC = () => (
  <JournalGate>
    <JournalList />
  </JournalGate>
);

export default JournalScreen;
