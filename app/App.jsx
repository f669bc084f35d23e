import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import Root from './src/navigation/Root';
import { RuntimeContext } from './src/runtime/useRuntime';

export default function App({ runtime }) {
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <Root />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </RuntimeContext>
  );
}
