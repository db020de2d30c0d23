import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import CrashScreen from '../screens/errors/CrashScreen';

/** The app's error boundary. */
export default class CrashBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
