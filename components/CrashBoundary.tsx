import Wrench from 'lucide-react-native/icons/wrench';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import Notice from './Notice';

interface Props {
  onCrash(error: Error): void;
  children: ReactNode;
}

export default class CrashBoundary extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error: Error) {
    this.props.onCrash(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View className="flex-1 bg-paper p-4">
        <Notice
          icon={Wrench}
          tone="chilli"
          title="Something went wrong"
          hint="Your basket and orders are still here."
          action={{ label: 'Start again', onPress: () => this.setState({ crashed: false }) }}
        />
      </View>
    );
  }
}
