import {onCall} from 'firebase-functions/https';
import {setGlobalOptions} from 'firebase-functions/options';
import {FUNCTIONS_REGION} from '../../domain/region';
import {createFunctions} from '../../functions/src/createFunctions';
import {createDevDependencies} from './dependencies';

setGlobalOptions({region: FUNCTIONS_REGION});
const dependencies = createDevDependencies();

module.exports = {
  ...createFunctions(dependencies),
  // The baseline of the issueReceipt benchmark.
  writeSingleDocument: onCall(async () => {
    await dependencies.firestore.collection('benchmarkWrites').add({writtenAt: dependencies.clock.now()});
    return {};
  }),
};
