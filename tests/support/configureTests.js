// First, because afterEach hooks run in registration order and the library's hook unmounts.
import './checkRenderedTree';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
