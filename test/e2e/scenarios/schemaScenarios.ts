import { strToU8, zipSync } from 'fflate';
import { getButton, getDialogButton, getRadio } from '../support/controls';
import { setEditorText } from '../support/editor';
import { pickFiles } from '../support/files';
import { closeDetail, openHeaderMenu, runMenuAction } from '../support/navigation';
import { openProject, openSampleProject } from '../support/projects';
import {
  acceptFullProfile,
  closeSchemaStatus,
  openSchema,
  openSchemaStatus,
  pickSchemaFiles,
  setSchema,
} from '../support/schemas';
import { createList, createOrderProject, formatJson, nestSchema } from './projectContents';
import type { Scenario } from './runScenario';

const UNSUPPORTED_SCHEMA = formatJson({
  type: 'object',
  required: ['id', 'amount'],
  properties: { id: { type: 'string', format: 'uuid' }, amount: { exclusiveMinimum: 0 } },
  dependentSchemas: { refund: { required: ['reason'] } },
});

const VENDOR_KEYWORD_SCHEMA = formatJson(
  nestSchema({
    properties: Object.fromEntries(
      createList(200, index => [`配送先_${index}`, { vendorSpecificValidationHint: true }]),
    ),
  }),
);

const COMPONENT_NAMES = [
  'Order',
  'OrderLineItem',
  'Customer',
  'PaymentMethodDetailsCardPresentReceiptWithAVeryLongGeneratedName',
  ...createList(300, index => `Event${index}`),
];

const OPENAPI_TEXT = `openapi: 3.0.3
components:
  schemas:
${COMPONENT_NAMES.map(name => `    ${name}: { type: object, nullable: true }`).join('\n')}
    Refund: { $ref: "./common.yaml#/Money" }
`;

const SCHEMA_ZIP = zipSync({
  'schemas/order.json': strToU8('{"allOf":[{"$ref":"common/address.json"},{"$ref":"tax.json"}]}'),
  'schemas/common/address.json': strToU8('{"type":"object"}'),
  'schemas/legacy.json': Buffer.from('\uFEFF{}', 'utf16le'),
});

export const SCHEMA_SCENARIOS: Scenario[] = [
  {
    name: 'schema: editing and keywords',
    async run(page, reportState) {
      await openSampleProject(page);
      await setSchema(page, 'Candidate', '{\n  "type": "object",\n  "required": ["id"],\n}');
      await reportState('schema-parse-error');
      await setEditorText(page, UNSUPPORTED_SCHEMA);
      await reportState('schema-unsaved');
      const copyItem = await openHeaderMenu(page, 'Copy baseline to candidate');
      await reportState('schema-menu');
      await copyItem.click();
      await reportState('schema-copy-confirmation');
      await getDialogButton(page, 'Cancel').click();
      await getButton(page, 'Save').click();
      await reportState('schema-unsupported');
      await openSchemaStatus(page);
      await reportState('schema-unsupported-keywords');
      await acceptFullProfile(page);
      await reportState('schema-full-profile');
      await closeSchemaStatus(page);
      await setSchema(page, 'Candidate', VENDOR_KEYWORD_SCHEMA);
      await openSchemaStatus(page);
      await reportState('schema-200-keywords');
      await getButton(page, /^Mark .* as an annotation/)
        .first()
        .click();
      await closeSchemaStatus(page);
      await runMenuAction(page, 'Keyword profile');
      await reportState('schema-keyword-profile');
    },
  },
  {
    name: 'schema: import and inference',
    async run(page, reportState) {
      await openProject(page, { ...createOrderProject(12), baseline: '{}' });
      await openSchema(page, 'Baseline');
      await runMenuAction(page, 'Infer baseline from corpus');
      await getButton(page, 'Save').waitFor();
      await reportState('schema-inferred');
      await getButton(page, 'Save').click();
      await pickSchemaFiles(page, 'Candidate', [{ name: 'payments.yaml', content: OPENAPI_TEXT }]);
      await reportState('schema-import-openapi', { text: 'OrderLineItem' });
      await page.getByRole('searchbox').fill('refund');
      await getRadio(page, 'Refund').click();
      await reportState('schema-import-openapi-problem', { text: 'common.yaml' });
      await page.getByRole('searchbox').fill('invoice');
      await reportState('schema-import-no-matches');
      await closeDetail(page);
      await pickSchemaFiles(page, 'Candidate', [{ name: 'schemas.zip', content: SCHEMA_ZIP }]);
      await reportState('schema-import-missing-file', { text: 'refers to' });
      await pickFiles(getButton(page, 'Add files'), [{ name: 'tax.json', content: 'true' }]);
      await getButton(page, 'Import as candidate').click({ trial: true });
      await reportState('schema-import-ready');
      await getButton(page, 'Import as candidate').click();
      await reportState('schema-import-replace-confirmation');
    },
  },
];
