import {onCall} from 'firebase-functions/https';
import {createFunctions} from '../../functions/src/createFunctions';
import {createDevDependencies} from './dependencies';

const dependencies = createDevDependencies();

module.exports = {
  ...createFunctions(dependencies),
  // The baseline of the issueReceipt benchmark.
  writeSingleDocument: onCall(async () => {
    await dependencies.firestore.collection('benchmarkWrites').add({writtenAt: dependencies.clock.now()});
    return {};
  }),
};
