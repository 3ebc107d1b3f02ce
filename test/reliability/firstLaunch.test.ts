import { createAppStore } from '../../src/store/createAppStore';
import { startupQuery } from '../../src/store/startup/startupQuery';
import { createFakeServices } from '../fakes/createFakeServices';
import { getWorkspace, restartStore, seedProject, waitUntilIdle } from '../support/startStore';
import { observeServices } from './observeServices';

test('the second launch works, whichever call of the first launch failed', async () => {
  for (let faultIndex = 0, callCount = 1; faultIndex < callCount; faultIndex += 1) {
    const services = await createFakeServices();
    callCount = 0;
    observeServices(services, call =>
      callCount++ === faultIndex ? Promise.reject(new Error('I/O error')) : call.run(),
    );
    const firstStore = createAppStore(services);
    await firstStore.dispatch(startupQuery.initiate());
    await waitUntilIdle(firstStore);

    const { store } = await restartStore(services);
    await seedProject(store, { name: 'Orders' });

    expect(getWorkspace(store).project.name).toBe('Orders');
  }
});
