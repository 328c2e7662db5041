import { readContractFile } from '../../../test/fakeApi/contract';
import { INPUT_LIMITS } from './inputLimits';

test("the forms' limits equal those of the API contract", () => {
  const { Name, Note, ExerciseInput } = readContractFile('openapi/common.yaml').schemas;
  const { Password } = readContractFile('openapi/auth.yaml').schemas;
  const { title, description, steps, sets, reps, durationSec } = ExerciseInput.properties;

  expect(INPUT_LIMITS).toEqual({
    name: Name.maxLength,
    note: Note.maxLength,
    title: title.maxLength,
    description: description.maxLength,
    step: steps.items.maxLength,
    stepCount: steps.maxItems,
    sets: sets.maximum,
    reps: reps.maximum,
    durationSec: durationSec.maximum,
    passwordMin: Password.minLength,
    passwordMax: Password.maxLength,
  });
});
