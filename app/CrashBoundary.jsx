import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import CrashScreen from '../screens/errors/CrashScreen';
import { clearQueryCache } from '../services/queryCache';

/** The app's error boundary. It renders `children({ hasCrashed })`. */
export default class CrashBoundary extends Component {
  state = { hasError: false, hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
    // A cached response may be the cause. The first crash keeps the cache, which offline use needs.
    if (this.state.hasCrashed) clearQueryCache().catch(console.warn);
  }

  render() {
    const { hasError, hasCrashed } = this.state;
    if (!hasError) return this.props.children({ hasCrashed });
    return <CrashScreen onRestart={() => this.setState({ hasError: false, hasCrashed: true })} />;
  }
}
