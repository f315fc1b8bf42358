import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { TabBar } from '../TabBar';

const Tabs = createBottomTabNavigator();
const Blank = () => null;

function renderTabs(centreAction?) {
  render(
    <NavigationContainer>
      <Tabs.Navigator tabBar={(bar) => <TabBar {...bar} centreAction={centreAction} />}>
        <Tabs.Screen name="First" component={Blank} />
        <Tabs.Screen name="Second" component={Blank} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
}

test('the centre button acts and leaves the chosen tab as it is', async () => {
  const onPress = jest.fn();
  renderTabs({ label: 'Register device', onPress });
  await userEvent.press(screen.getByRole('tab', { name: 'Second' }));
  await userEvent.press(screen.getByRole('button', { name: 'Register device' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('tab', { name: 'Second' })).toBeSelected();
});

test('the bar makes way for the keyboard', () => {
  renderTabs();
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.queryAllByRole('tab')).toHaveLength(2);
});
