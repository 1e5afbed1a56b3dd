import React from 'react';
import {View} from 'react-native';
import Card from './Card';
import Divider from './Divider';
import GroupLabel from './GroupLabel';
import {layoutStyles} from './layoutStyles';

interface RowGroupProps {
  title?: string;
  children: React.ReactNode;
}

/** A card of rows with a divider between them. */
const RowGroup: React.FC<RowGroupProps> = ({title, children}) => (
  <View style={layoutStyles.stack}>
    {title !== undefined && <GroupLabel text={title} />}
    <Card hasRows>
      {React.Children.toArray(children).map((row, index) => (
        <React.Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </React.Fragment>
      ))}
    </Card>
  </View>
);

export default RowGroup;
