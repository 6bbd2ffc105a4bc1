import type { ProjectFiles } from '../projectFiles';
import { findCodegenProblems } from './codegen';

function createOutput(moduleProviders: string): ProjectFiles {
  return {
    hasFile: () => true,
    readBytes: () => Buffer.from(moduleProviders),
    readText: () => moduleProviders,
    listFiles: directory => [`${directory}/rnsvg/rnsvg.h`],
  };
}

it('accepts output that has code for every spec', () => {
  expect(findCodegenProblems(createOutput(''), ['rnsvg'])).toEqual([]);
});

it('reports a spec that has no generated code', () => {
  expect(findCodegenProblems(createOutput(''), ['rnscreens'])).toEqual([
    'No android code was generated for rnscreens',
    'No ios code was generated for rnscreens',
  ]);
});

it('reports the date picker as a module provider', () => {
  const output = createOutput('@"RNDatePicker": @"RNDatePickerManager"');

  expect(findCodegenProblems(output, [])).toEqual([
    expect.stringContaining('RCTModuleProviders.mm lists RNDatePicker'),
  ]);
});
