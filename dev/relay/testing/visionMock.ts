import type { ServerResponse } from 'node:http';
import {
  sendSampleReading,
  startFakeVisionService,
  type FakeVisionService,
  type VisionHandler,
} from '../fakeVisionService';

export interface VisionMock {
  /** Answers with the sample reading until a test replaces its implementation. */
  handleRequest: jest.MockedFunction<VisionHandler>;
  getEnvironment(): FakeVisionService['environment'];
  /** Resolves with the unanswered response of the next request. */
  interceptRequest(): Promise<ServerResponse>;
}

/** Registers the Jest hooks that run a fake vision service for the current test file. */
export function setUpVisionMock(): VisionMock {
  const handleRequest = jest.fn();
  let service: FakeVisionService;

  beforeAll(async () => {
    service = await startFakeVisionService(handleRequest);
  });
  beforeEach(() => {
    handleRequest.mockReset().mockImplementation(sendSampleReading);
  });
  afterAll(() => service.close());

  return {
    handleRequest,
    getEnvironment: () => service.environment,
    interceptRequest: () => new Promise(resolve => handleRequest.mockImplementationOnce(resolve)),
  };
}
