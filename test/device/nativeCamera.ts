import { EventEmitter } from 'node:events';

import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { createMockResizer, mockConverter } from './nativeFrame';

const isIos = Platform.OS === 'ios';
const sessionEvents = new EventEmitter();

/** State of the mocked native side of VisionCamera. */
export const nativeCamera = {
  hasDevice: true,
  isRunning: false,
  connections: [],
  frameOptions: null,
  recorder: null,
  startError: null,
  sessionConfiguration: undefined,
  emit: (eventName, ...values) => sessionEvents.emit(eventName, ...values),
};

export function resetNativeCamera() {
  Object.assign(nativeCamera, { hasDevice: true, recorder: null, startError: null });
}

/** Follows HybridVideoRecorder.swift and HybridVideoRecorder.kt. */
function createRecorder({ filePath }) {
  let callbacks = null;
  function finishRecording(callbackName, ...values) {
    const callback = callbacks?.[callbackName];
    callbacks = null;
    setTimeout(() => callback?.(...values));
  }
  return {
    filePath,
    recordedDuration: isIos ? NaN : 0,
    async startRecording(onFinished, onError) {
      if (nativeCamera.startError) throw nativeCamera.startError;
      callbacks = { onFinished, onError };
    },
    async stopRecording() {
      if (!isIos && !callbacks) throw new Error('Not currently recording!');
      if (!isIos) this.recordedDuration = 0;
      finishRecording('onFinished', filePath, 'stopped');
    },
    loseCamera() {
      if (isIos) finishRecording('onError', new Error('Recording Stopped'));
      else finishRecording('onFinished', filePath, 'stopped');
    },
  };
}

export const createVideoOutput = () => ({
  name: 'video',
  createRecorder: async (settings) => (nativeCamera.recorder = createRecorder(settings)),
});

const createSubscriber = (eventName) => (listener) => {
  sessionEvents.on(eventName, listener);
  return { remove: () => sessionEvents.off(eventName, listener) };
};

const createCameraSession = async () => ({
  addOnStartedListener: createSubscriber('started'),
  addOnErrorListener: createSubscriber('error'),
  addOnInterruptionStartedListener: createSubscriber('interruptionStarted'),
  addOnInterruptionEndedListener: createSubscriber('interruptionEnded'),
  async configure(connections, sessionConfiguration) {
    Object.assign(nativeCamera, { connections, sessionConfiguration });
    // CameraX reads the orientation when it binds; AVFoundation follows it afterwards too.
    for (const { output } of connections.flatMap(({ outputs }) => outputs)) {
      output.boundOrientation = output.outputOrientation;
    }
  },
  async start() {
    nativeCamera.isRunning = true;
    nativeCamera.emit('started');
  },
  async stop() {
    nativeCamera.isRunning = false;
    nativeCamera.recorder?.loseCamera();
  },
});

/** Follows HybridDeviceOrientationManager. The interface stays upright, as under a rotation lock. */
function createOrientationManager(source) {
  let subscription = null;
  return {
    startOrientationUpdates(onChanged) {
      subscription = createSubscriber(`${source}Orientation`)(onChanged);
    },
    stopOrientationUpdates: () => subscription?.remove(),
  };
}

export const visionCamera = {
  CommonResolutions: { HD_16_9: { width: 720, height: 1280 } },
  HybridFrameConverter: mockConverter,
  NativePreviewView: 'NativePreviewView',
  VisionCamera: {
    createCameraSession,
    createOrientationManager,
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: async () => false,
  },
  getDefaultCameraDevice: async (position) => (nativeCamera.hasDevice ? { position } : undefined),
  usePreviewOutput: () => useState({ name: 'preview' })[0],
  useVideoOutput: () => useState(createVideoOutput)[0],
  useFrameOutput(options) {
    useEffect(() => {
      nativeCamera.frameOptions = options;
    });
    return useState({ name: 'frame' })[0];
  },
};

export const cameraResizer = { createResizer: jest.fn(async (size) => createMockResizer(size)) };
