import { act } from '@testing-library/react-native';
import type { BarcodeScanningResult, CameraViewProps } from 'expo-camera';
import { Component } from 'react';
import { create } from 'zustand';

/** `expired` is the state after Android's "Only this time". */
export type CameraPermissionStatus = 'granted' | 'denied' | 'undetermined' | 'expired';

const usePermissionStatus = create<CameraPermissionStatus>(() => 'granted');
const mountedCameras = new Set<CameraView>();
let shotCount = 0;

export function setCameraPermission(status: CameraPermissionStatus) {
  usePermissionStatus.setState(status);
}

/** Reports one frame that holds a code to every mounted camera. */
export function showCodeToCamera(data: string) {
  const result = { type: 'qr', data } as BarcodeScanningResult;
  return act(async () => mountedCameras.forEach(({ props }) => props.onBarcodeScanned?.(result)));
}

/** The user accepts the prompt, which the system does not show after a denial. */
async function requestPermission() {
  if (usePermissionStatus.getState() !== 'denied') setCameraPermission('granted');
  return { granted: usePermissionStatus.getState() === 'granted' };
}

// The two exports below replace those of expo-camera.

export function useCameraPermissions() {
  const status = usePermissionStatus();
  return [
    {
      status: status === 'expired' ? 'denied' : status,
      granted: status === 'granted',
      canAskAgain: status !== 'denied',
    },
    requestPermission,
    usePermissionStatus.getState,
  ];
}

export class CameraView extends Component<CameraViewProps> {
  componentDidMount() {
    mountedCameras.add(this);
    this.props.onCameraReady?.();
  }

  componentWillUnmount() {
    mountedCameras.delete(this);
  }

  async takePictureAsync() {
    return { uri: `file:///cache/shot-${++shotCount}.jpg` };
  }

  render() {
    return null;
  }
}
