import { visitRegExpAST, type AST } from '@eslint-community/regexpp';

/** RE2's `\s` is ASCII only, so the rest of JavaScript's is spelled out. */
const WHITESPACE_CLASS_BODY =
  '\\s\\x0b\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff';

type Printer = (node: AST.Node) => string;

function printCharacter({ value }: AST.Character): string {
  const character = String.fromCodePoint(value);
  const needsEscape = value < 0x80 && !/\w/.test(character);
  return needsEscape ? `\\x${value.toString(16).padStart(2, '0')}` : character;
}

function printCharacterSet(node: AST.CharacterSet): string {
  if (node.kind === 'property') return `\\${node.negate ? 'P' : 'p'}{${node.value ?? node.key}}`;
  if (node.kind !== 'space') return node.raw;
  if (node.parent.type === 'CharacterClass') return node.negate ? node.raw : WHITESPACE_CLASS_BODY;
  return `[${node.negate ? '^' : ''}${WHITESPACE_CLASS_BODY}]`;
}

function printCharacterClass({ elements, negate }: AST.CharacterClass, printNode: Printer): string {
  if (elements.length === 0) return negate ? '.' : '[^\\s\\S]';
  return `[${negate ? '^' : ''}${elements.map(printNode).join('')}]`;
}

function printQuantifier({ element, min, max, greedy }: AST.Quantifier, printNode: Printer) {
  const atom = element.type === 'Assertion' ? `(?:${printNode(element)})` : printNode(element);
  return `${atom}{${min},${max === Infinity ? '' : max}}${greedy ? '' : '?'}`;
}

/**
 * Writes `pattern` in the syntax that RE2 and every Hermes `RegExp` with the `u` flag read alike:
 * no named groups, no legacy escapes, and a capture only where a backreference needs one.
 */
export function printPattern(pattern: AST.Pattern): string {
  const referencedGroups: AST.CapturingGroup[] = [];
  visitRegExpAST(pattern, {
    onCapturingGroupEnter(group) {
      if (group.references.length > 0) referencedGroups.push(group);
    },
  });

  function printAlternatives({ alternatives }: { alternatives: AST.Alternative[] }): string {
    return alternatives.map(({ elements }) => elements.map(printNode).join('')).join('|');
  }

  function printNode(node: AST.Node): string {
    switch (node.type) {
      case 'Character':
        return printCharacter(node);
      case 'CharacterSet':
        return printCharacterSet(node);
      case 'CharacterClass':
        return printCharacterClass(node, printNode);
      case 'CharacterClassRange':
        return `${printCharacter(node.min)}-${printCharacter(node.max)}`;
      case 'Quantifier':
        return printQuantifier(node, printNode);
      case 'Group':
        return `(?:${printAlternatives(node)})`;
      case 'CapturingGroup':
        return `(${node.references.length > 0 ? '' : '?:'}${printAlternatives(node)})`;
      case 'Backreference':
        return `(?:\\${referencedGroups.findIndex((group) => group === node.resolved) + 1})`;
      case 'Assertion': {
        if (!('alternatives' in node)) return node.raw;
        const direction = node.kind === 'lookbehind' ? '<' : '';
        return `(?${direction}${node.negate ? '!' : '='}${printAlternatives(node)})`;
      }
      default:
        return node.raw;
    }
  }

  return printAlternatives(pattern);
}
