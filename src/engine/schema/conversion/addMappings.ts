import { getOrInsert } from '../../collections';
import type { JsonObject } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { isOpenApiDraft } from '../document/drafts';
import { getKeywordValue } from '../document/getKeywordValue';
import { listComponentPointers } from '../document/listComponentPointers';
import { encodeFragment } from '../document/resolveUri';
import { findDefinitionName, type SchemaNode } from '../document/SchemaNode';
import { findUnionKeyword } from '../query/keywordValues';
import { findReferenceTarget, listSubschemas } from '../query/subschemas';
import { listInlineParts, listParts } from './parts';
import { readDiscriminator, type Discriminator } from './readDiscriminator';
import { replaceKeywords } from './replaceKeywords';

/** The reference that one value selects, and the path from the schema to its source in the text. */
type Choice = { value: string; reference: string; sourcePath: string[]; isAlias: boolean };

type Mapping = {
  propertyName: string;
  choices: Choice[];
  defaultReference?: string;
  sourcePath: string[];
};

const DISCRIMINATOR_PATH = ['discriminator'];

function setMapping(
  document: SchemaDocument,
  node: SchemaNode,
  { propertyName, choices, defaultReference, sourcePath }: Mapping,
): void {
  replaceKeywords(node, {
    propertyName,
    mapping: Object.fromEntries(
      choices.map(({ value, reference }) => [value, { $ref: reference }]),
    ),
    defaultMapping: defaultReference === undefined ? undefined : { $ref: defaultReference },
  });
  node.sourcePaths = new Map([
    ...(node.sourcePaths ?? []),
    ['propertyName', sourcePath],
    ['mapping', sourcePath],
    ['defaultMapping', sourcePath.concat('defaultMapping')],
    ...choices.map(choice => [`mapping/${choice.value}`, choice.sourcePath] as const),
  ]);
  node.aliasValues = choices.filter(({ isAlias }) => isAlias).map(({ value }) => value);
  // Listing the generated subschemas indexes them.
  ['mapping', 'defaultMapping'].forEach(keyword => listSubschemas(document, node, keyword));
}

/** Returns the names of the components that extend each schema through `allOf`, at any depth. */
function indexSubtypes(
  document: SchemaDocument,
  pointers: Map<string, string>,
): Map<SchemaNode, string[]> {
  const namesByPart = new Map<SchemaNode, string[]>();
  pointers.forEach((pointer, name) => {
    const component = document.findNode(pointer);
    const inlineParts = component ? listInlineParts(document, component) : [];
    if (inlineParts.some(part => getKeywordValue(part, 'allOf') !== undefined)) {
      const bases = inlineParts.flatMap(part => findReferenceTarget(document, part) ?? []);
      listParts(document, bases).forEach(part =>
        getOrInsert(namesByPart, part, () => []).push(name),
      );
    }
  });
  return namesByPart;
}

/**
 * Gives each schema with a `discriminator` the effective keywords `propertyName`, `mapping` and
 * `defaultMapping`. That `mapping` holds a subschema for every value that names one, explicitly or
 * by the name of a branch or a subtype. Returns those schemas.
 */
export function addMappings(document: SchemaDocument): SchemaNode[] {
  const discriminators = new Map<SchemaNode, Discriminator>();
  for (const node of document.nodes) {
    const discriminator = readDiscriminator(node);
    if (discriminator !== null) {
      discriminators.set(node, discriminator);
    }
  }
  const { rootSchema, draft } = document.root.resource;
  const pointers = listComponentPointers(rootSchema, draft);
  const owners: SchemaNode[] = [];
  const mappingsByParent = new Map<SchemaNode, Mapping>();
  let subtypeNames: Map<SchemaNode, string[]> | undefined;

  function formatReference(nameOrReference: string): string {
    const pointer = pointers.get(nameOrReference);
    return pointer === undefined ? nameOrReference : `#${encodeFragment(pointer)}`;
  }

  function listImplicitNames(node: SchemaNode): string[] {
    const unionKeyword = findUnionKeyword(node);
    if (unionKeyword === undefined) {
      return (subtypeNames ??= indexSubtypes(document, pointers)).get(node) ?? [];
    }
    return listSubschemas(document, node, unionKeyword).flatMap(branch => {
      const target = findReferenceTarget(document, branch);
      const name = target && findDefinitionName(target);
      return name !== null && pointers.has(name) ? [name] : [];
    });
  }

  function listChoices(node: SchemaNode, { mapping = {} }: Discriminator): Choice[] {
    const explicitChoices = Object.entries(mapping).map(([value, target]) => ({
      value,
      reference: formatReference(target),
      sourcePath: ['discriminator', 'mapping', value],
      isAlias: false,
    }));
    const explicitTargets = new Set(
      explicitChoices.map(({ reference }) => document.resolveReference(node, reference)),
    );
    const implicitChoices = listImplicitNames(node)
      .filter(name => !Object.hasOwn(mapping, name))
      .map(name => ({
        value: name,
        reference: formatReference(name),
        sourcePath: DISCRIMINATOR_PATH,
        isAlias: explicitTargets.has(document.resolveReference(node, formatReference(name))),
      }));
    return explicitChoices.concat(implicitChoices);
  }

  /** A subtype without a discriminator selects its own subtypes by that of its parent. */
  function inheritChoices(node: SchemaNode, propertyName: string, choices: Choice[]): void {
    const targets = choices.map(({ reference }) => document.resolveReference(node, reference));
    const choicesByBase = new Map(targets.map(target => [target, [] as Choice[]]));
    const sourcePath = ['allOf'];
    targets.forEach((target, index) =>
      listParts(document, target ? [target] : [])
        .slice(1)
        .forEach(base => choicesByBase.get(base)?.push({ ...choices[index], sourcePath })),
    );
    choicesByBase.forEach((inherited, base) => {
      const isSubtype = base !== null && (base.schema as JsonObject).allOf !== undefined;
      if (isSubtype && inherited.length > 0 && !discriminators.has(base)) {
        setMapping(document, base, { propertyName, choices: inherited, sourcePath });
        owners.push(base);
      }
    });
  }

  /**
   * A union without a discriminator selects among its branches by that of their common parent, where
   * generators write it "to avoid redundancy" (OpenAPI 3.0.3, 4.7.25).
   */
  function inheritUnionChoices(node: SchemaNode, keyword: string): void {
    const branches = listSubschemas(document, node, keyword);
    const partLists = branches.map(branch => listParts(document, [branch]));
    const isCommon = (part: SchemaNode): boolean => partLists.every(parts => parts.includes(part));
    const parent = partLists[0]?.find(part => mappingsByParent.has(part) && isCommon(part));
    if (parent === undefined || branches.length < 2) {
      return;
    }
    const { propertyName, choices: parentChoices } = mappingsByParent.get(parent) as Mapping;
    const targets = new Set(branches.map(branch => findReferenceTarget(document, branch)));
    const sourcePath = [keyword];
    const selectsBranch = ({ reference }: Choice): boolean => {
      const target = document.resolveReference(node, reference);
      return listParts(document, target ? [target] : []).some(part => targets.has(part));
    };
    // The parent can be a branch itself, and its own name is not among its choices.
    const choices = listChoices(node, { propertyName })
      .filter(({ value }) => parentChoices.every(choice => choice.value !== value))
      .concat(parentChoices.filter(selectsBranch))
      .map(choice => ({ ...choice, sourcePath }));
    if (choices.length > 0) {
      setMapping(document, node, { propertyName, choices, sourcePath });
      owners.push(node);
    }
  }

  discriminators.forEach((discriminator, node) => {
    const { propertyName, defaultMapping } = discriminator;
    const choices = listChoices(node, discriminator);
    const defaultReference = defaultMapping && formatReference(defaultMapping);
    const mapping = { propertyName, choices, defaultReference, sourcePath: DISCRIMINATOR_PATH };
    if (choices.length > 0 || defaultReference) {
      setMapping(document, node, mapping);
      owners.push(node);
    }
    if (findUnionKeyword(node) === undefined) {
      inheritChoices(node, propertyName, choices);
      mappingsByParent.set(node, mapping);
    }
  });
  for (const node of mappingsByParent.size > 0 ? document.nodes : []) {
    const keyword = findUnionKeyword(node);
    const isUndecided = getKeywordValue(node, 'mapping') === undefined && !discriminators.has(node);
    if (keyword !== undefined && isUndecided && isOpenApiDraft(node.resource.draft)) {
      inheritUnionChoices(node, keyword);
    }
  }
  return owners;
}
