import fc from 'fast-check';

fc.configureGlobal({ seed: 20240201, numRuns: 200 });

afterEach(() => setTimeZone('Asia/Tokyo'));
