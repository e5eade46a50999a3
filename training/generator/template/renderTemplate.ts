import type { RoleAnnotation, TrainingExample } from '../trainingExample';
import type { Pattern, PatternNode } from './parsePattern';
import type { SlotDefinition, Template } from './parseTemplateFile';
import type { Random } from './random';
import type { SampledValue } from './samplers';

const CLAUSE_SEPARATORS = [' ', ' ', ' ', ', ', ', ', ', ', '. '];
const UNUSED_ROLE = 'unused';

class TemplateRenderer {
  private question = '';
  private endsWithSpelledValue = false;
  private readonly roles: RoleAnnotation[] = [];
  private readonly slotValues = new Map<string, SampledValue>();
  private readonly renderedSlotNames = new Set<string>();
  private readonly boundEntries = new Map<string, Pattern[]>();

  constructor(
    private readonly template: Template,
    private readonly random: Random,
  ) {}

  renderExample(): TrainingExample {
    const { frame, intent, conceptId, expression, id } = this.template;
    this.renderPattern(frame);
    return {
      question: this.question.trimEnd(),
      intent,
      roles: this.roles,
      expression: expression === null ? null : this.renderExpression(expression),
      conceptId,
      groupId: id,
    };
  }

  private renderPattern(pattern: Pattern): void {
    for (const node of pattern) this.renderNode(node);
  }

  private renderNode(node: PatternNode): void {
    switch (node.type) {
      case 'text':
        return this.appendText(node.text);
      case 'choice':
        if (node.isOptional && this.random.nextBoolean(0.5)) return;
        return this.renderPattern(this.random.pick(node.options));
      case 'permutation':
        return this.renderPermutation(node.clauses);
      case 'phrase': {
        const forms = this.selectEntry(node.name, node.bindingKey);
        return this.renderPattern(forms[node.formIndex] ?? forms[0]);
      }
      case 'slot':
        return this.renderSlot(node.name);
      case 'annotation':
        return this.annotate(node.role, () => this.renderPattern(node.content));
    }
  }

  /** Collapses the spaces and punctuation that omitted optional parts leave behind. */
  private appendText(text: string): void {
    let remainder = text.replace(/ +/g, ' ');
    if (/^ ?[,.?!:](?!\w)/.test(remainder)) {
      this.question = this.question.trimEnd();
      remainder = remainder.trimStart();
      if (/(^|[,.?!:])$/.test(this.question)) remainder = remainder.slice(1);
    }
    // "5yr" is one token, but "five" needs a space before "yr".
    if (this.endsWithSpelledValue && /^[a-z]/i.test(remainder)) remainder = ` ${remainder}`;
    this.endsWithSpelledValue = false;
    const isAtWordStart = this.question === '' || this.question.endsWith(' ');
    this.question += isAtWordStart ? remainder.trimStart() : remainder;
  }

  private renderSlot(name: string): void {
    const { text } = this.getSlotValue(name);
    this.renderedSlotNames.add(name);
    this.annotate(this.getSlot(name).role, () => this.appendText(text));
    this.endsWithSpelledValue = /[a-z]{3}$/.test(text);
  }

  private renderPermutation(clauses: Pattern[]): void {
    const separator = this.random.pick(CLAUSE_SEPARATORS);
    this.random.shuffle(clauses).forEach((clause, clauseIndex) => {
      if (clauseIndex > 0) this.appendText(separator);
      this.renderPattern(clause);
    });
  }

  private annotate(role: string, renderContent: () => void): void {
    const start = this.question.length;
    renderContent();
    const end = this.question.trimEnd().length;
    if (role !== UNUSED_ROLE && end > start) this.roles.push({ role, start, end });
  }

  private selectEntry(name: string, bindingKey: string | null): Pattern[] {
    if (name === 'body') return [this.template.pattern];
    const entries = this.template.phrases[name];
    if (!entries) throw new ReferenceError(`undefined phrase list ${name} in ${this.template.id}`);
    if (bindingKey === null) return this.random.pick(entries);

    const boundEntry = this.boundEntries.get(bindingKey);
    if (boundEntry) return boundEntry;
    const usedEntries = new Set(this.boundEntries.values());
    const entry = this.random.pick(entries.filter((candidate) => !usedEntries.has(candidate)));
    this.boundEntries.set(bindingKey, entry);
    return entry;
  }

  private getSlot(name: string): SlotDefinition {
    const slot = this.template.slots[name] ?? this.template.slots[name.replace(/\d+$/, '')];
    if (!slot) throw new ReferenceError(`undefined slot ${name} in ${this.template.id}`);
    return slot;
  }

  private getSlotValue(name: string): SampledValue {
    const existingValue = this.slotValues.get(name);
    if (existingValue) return existingValue;
    const { sampler, min, max, baseSlotName } = this.getSlot(name);
    const scale = baseSlotName === null ? 1 : this.getSlotValue(baseSlotName).value;
    const sampledValue = sampler(this.random, min * scale, max * scale);
    this.slotValues.set(name, sampledValue);
    return sampledValue;
  }

  private renderExpression(expression: string): string {
    const listSlotNames = (part: string): string[] => part.match(/(?<=\{)\w+/g) ?? [];
    return expression
      .replace(/\[([^\]]*)\]/g, (_, part: string) =>
        listSlotNames(part).every((name) => this.renderedSlotNames.has(name)) ? part : '',
      )
      .replace(/\{(\w+)\}/g, (_, name: string) => {
        if (!this.renderedSlotNames.has(name)) {
          throw new ReferenceError(`slot ${name} is not in the question of ${this.template.id}`);
        }
        const { value, source = String(value) } = this.getSlotValue(name);
        return /^[\d.]+%?$/.test(source) ? source : `(${source})`;
      });
  }
}

export function renderTemplate(template: Template, random: Random): TrainingExample {
  return new TemplateRenderer(template, random).renderExample();
}
