const MAX_BLOCK_LENGTH = 512;

/** An item refers to the block that holds it. */
type BlockItem<Item> = { block: Item[] | null };

/**
 * A list stored in short blocks. In one long array, each insertion, removal and search would cost
 * time in proportion to the length, and a patch may edit every child of a wide container.
 */
export class BlockList<Item extends BlockItem<Item>> {
  readonly blocks: Item[][] = [[]];
  length = 0;
  /** The block that was used last, where the next search starts. Edits never precede it. */
  private blockIndex = 0;
  private blockStart = 0;

  /** `index` is less than `length`. */
  getItem(index: number): Item {
    if (this.blocks.length === 1) {
      return this.blocks[0][index];
    }
    return this.seekBlock(index)[index - this.blockStart];
  }

  findIndex(item: Item): number {
    let blockIndex = 0;
    let blockStart = 0;
    while (this.blocks[blockIndex] !== item.block) {
      blockStart += this.blocks[blockIndex++].length;
    }
    return blockStart + this.blocks[blockIndex].indexOf(item);
  }

  appendItem(item: Item): void {
    let block = this.blocks[this.blocks.length - 1];
    if (block.length >= MAX_BLOCK_LENGTH) {
      block = [];
      this.blocks.push(block);
    }
    item.block = block;
    block[block.length] = item;
    this.length++;
  }

  insertItem(index: number, item: Item): void {
    if (index === this.length) {
      this.appendItem(item);
      return;
    }
    const block = this.seekBlock(index);
    item.block = block;
    block.splice(index - this.blockStart, 0, item);
    this.length++;
    if (block.length > MAX_BLOCK_LENGTH) {
      const secondHalf = block.splice(MAX_BLOCK_LENGTH / 2);
      secondHalf.forEach(movedItem => (movedItem.block = secondHalf));
      this.blocks.splice(this.blockIndex + 1, 0, secondHalf);
    }
  }

  removeItem(index: number): void {
    const block = this.seekBlock(index);
    block.splice(index - this.blockStart, 1);
    this.length--;
    if (block.length === 0 && this.blocks.length > 1) {
      this.blocks.splice(this.blockIndex, 1);
      this.blockIndex = 0;
      this.blockStart = 0;
    }
  }

  private seekBlock(index: number): Item[] {
    const blocks = this.blocks;
    while (index < this.blockStart) {
      this.blockStart -= blocks[--this.blockIndex].length;
    }
    while (index >= this.blockStart + blocks[this.blockIndex].length) {
      this.blockStart += blocks[this.blockIndex++].length;
    }
    return blocks[this.blockIndex];
  }
}
