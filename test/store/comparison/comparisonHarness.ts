import { chooseSideFiles, chooseSideRoots } from '../../../src/store/comparison/chooseSide';
import { compareVersions } from '../../../src/store/comparison/compareVersions';
import { selectComparedOptions } from '../../../src/store/comparison/comparisonSelectors';
import { pickImportFiles } from '../../../src/store/imports/pickImportFiles';
import {
  addComparedPayloadFiles,
  selectComparison,
} from '../../../src/store/state/comparisonSlice';
import { startComparison } from '../../../src/store/state/navigationSlice';
import { getProjects, startStore } from '../../support/startStore';

export async function startComparisonHarness() {
  const { store, services } = await startStore();
  store.dispatch(startComparison());
  const getSide = side => selectComparison(store.getState()).sides[side];
  return {
    store,
    services,
    getSide,
    getOptions: () => selectComparedOptions(store.getState()),
    pickSide(side, file) {
      services.fileService.pickNext([file]);
      return store.dispatch(chooseSideFiles({ side })).unwrap();
    },
    pickRoots(side, selectedNames) {
      const rootChoice = { ...getSide(side).rootChoice, selectedNames };
      return store.dispatch(chooseSideRoots({ side, rootChoice })).unwrap();
    },
    async pickPayloads(file) {
      services.fileService.pickNext([file]);
      store.dispatch(addComparedPayloadFiles(await store.dispatch(pickImportFiles()).unwrap()));
    },
    async compare() {
      await store.dispatch(compareVersions()).unwrap();
      return getProjects(store)[0];
    },
  };
}
