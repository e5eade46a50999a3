import type { Story } from '../story';

const GROUP_SIZE =
  '(each|every|one|a) {group} (^have|^hold|^contain|can hold|^fit|^take|^come with) {size} {members}|there ^are {size} {members} (in|on|per) (each|every|a) {group}|{size} {members} (fit|go) in (each|a|one) {group}|{members} come in {groups} of {size}|{members} are packed {size} to a {group}|{A} ^put {size} {members} (in|on) each {group}';

export const GROUP_STORIES: Story[] = [
  {
    id: 'equal-groups',
    weight: 10,
    isUnordered: true,
    variables: { groupCount: 'small', size: 'factor', total: '=groupCount*size' },
    facts: [
      '({A} ^(have|buy|fill|make|pack|order|use)|there ^are) {groupCount?} {groups} [of {members}]',
      `${GROUP_SIZE}|each {group} ^(have|hold|get) the same number of {members}`,
      '[({A} ^(have|buy|collect|need)|there ^are) [a total of] {total} {members} [<total>]]',
    ],
    distractors:
      '{A} [also] ^have {x} {group2s} of {member2s}|each {group} [also] ^have {y} {item9s}|each {group} ^cost ${y}|{A} ^have {x} {item9s}|<aside>',
    questions: {
      total:
        'how many {members} (^are there|^do {A} have|is that|^are in the {groups}) [<total>]|<find> the total number of {members}',
      groupCount:
        'how many {groups} (^are there|^do {A} (need|have|fill|use|buy)|can {A} (fill|make)|^are needed|will it take)|<find> the number of {groups}',
      size: 'how many {members} (^are (in|on) (each|one|every) {group}|^do each {group} (have|hold|get)|per {group}|go in each {group})',
    },
  },
  {
    id: 'groups-of',
    weight: 6,
    variables: { groupCount: 'factor', size: 'small', total: '=groupCount*size' },
    facts: [
      '({A} ^(have|buy|order|make|sell)|there ^are) {groupCount} {groups} (of {size} {members} [each]|with {size} {members} (in each|each|on each|in each one))|{A} ^(put|pack|sort|arrange|divide|split|organize|place|separate) {total} {members} [<evenly>] (into|in) ({groupCount} [equal] {groups}|{groups} of {size} [each]|{groups} with {size} in each)|{total} {members} ^are (packed|put|divided|arranged|split|placed|stored) [<evenly>] (into|in) ({groupCount} {groups}|{groups} of {size})|{A} ^have {total} {members} and ^want to put (them into {groupCount} {groups}|{size} in each {group})',
    ],
    questions: {
      total: 'how many {members} [^are there|^do {A} have|is that] [<total>]',
      groupCount:
        'how many {groups} [^are there|^do {A} (need|make|fill|use)|will there be|^are needed]',
      size: 'how many [{members}] (^are in each [{group}]|per {group}|go in each [{group}]|will each {group} have|in each)|how big is each {group}',
    },
  },
  {
    id: 'sharing',
    weight: 8,
    variables: { people: 'small', share: 'factor', total: '=people*share' },
    facts: [
      '[<owns A total item>|there ^are {total} {items}]',
      '{A} ^(share|divide|split|distribute|hand out|deal|give) (them|the {items}|{total} {items}) <evenly> (among|between|to) [{A.his}] {people} {recipients}|{people} {recipients} (share|split|divide|want to share) (them|{total} {items}) <evenly>|{A} ^(give|hand|want to give) {share} {items} to each (of [{A.his}] {people} {recipients}|{recipient})|{A} ^have {people} {recipients} and ^give each [one|of them] {share} {items}|there ^are {people} {recipients}. each [{recipient}] ^(get|receive|bring|have|need|eat) ({share}|the same number of) {items}',
    ],
    distractors: '{A} [also] ^have {x} {item9s}|<aside>',
    questions: {
      share:
        'how many [{items}] ((^do|will) each [{recipient}|one] (get|receive|have|end up with)|each|per {recipient}|go to each {recipient})',
      total:
        'how many {items} (^do {A} (need|give away|hand out)|^are (there|needed)|^do they (get|have)) [<total>]',
      people:
        'how many {recipients} (^get {items}|^are there|can {A} give {items} to|can get some|^do {A} have)',
    },
  },
  {
    id: 'remove-then-group',
    weight: 5,
    variables: {
      groupCount: 'small',
      size: 'small',
      lost: 'factor',
      start: '=groupCount*size+lost',
    },
    facts: [
      '{A} ^(have|make|buy|collect|pick) {start?} {members}',
      '<loses A lost member>|{A} ^(keep|set aside|save) {lost} [for later]|{lost} [of them] ^are {flaw}',
      '{A} ^(put|pack|divide|split|sort|arrange) the (rest|remaining {members}|others|remaining ones) <evenly> into ({groupCount} {groups}|{groups} of {size}|{groups} with {size} in each|{groupCount} {groups} of {size})',
    ],
    questions: {
      groupCount: 'how many {groups} (^do {A} (make|need|fill|use)|can {A} make|^are there)',
      size: 'how many {members} (^are in|go in|^do {A} put in) each {group}',
      start: '<askInitial A member>',
    },
  },
  {
    id: 'combine-then-group',
    weight: 5,
    variables: {
      groupCount: 'small',
      size: 'small',
      first: 'factor',
      second: '=groupCount*size-first',
    },
    facts: [
      '{A} ^have {first} {color} {members} and {second} {color2} (ones|{members})|{A} ^(have|collect) {first} {members} and ({B} ^(have|bring) {second}|^<gain> {second} more)|there ^are {first} {members} from one {location} and {second} from another',
      `${GROUP_SIZE}|{A} ^(put|divide|split) (them|them all|all of them) <evenly> into ({groupCount} {groups}|{groups} of {size})`,
    ],
    questions: {
      groupCount: 'how many {groups} (^do {A} (make|need|fill|use)|^are needed|^are there)',
      size: 'how many {members} (^are in|go in) each {group}',
    },
  },
  {
    id: 'groups-and-loose',
    weight: 4,
    variables: {
      groupCount: 'small',
      size: 'small',
      loose: 'factor',
      total: '=groupCount*size+loose',
    },
    facts: [
      '{A} ^(have|buy) {groupCount?} {groups} (of {size} {members}|of {members} with {size} in each)',
      '{A} [also] ^(have|find|get) {loose} (loose|extra|more|single|spare) {members}|{A} already ^have {loose} {members}|{loose} [more] {members} ^are left over',
      '[{A} ^have {total} {members} <total>]',
    ],
    questions: {
      total: 'how many {members} (^do {A} have|^are there) [<total>|now]',
      groupCount: 'how many {groups} (^do {A} (have|buy)|^are there)',
      'groupCount*size': 'how many {members} ^are in the {groups}',
    },
  },
  {
    id: 'groups-then-loss',
    weight: 3,
    variables: {
      groupCount: 'small',
      size: 'factor',
      lost: 'factor',
      final: '=groupCount*size-lost',
    },
    facts: [
      '{A} ^(have|buy) {groupCount} {groups} (of {size} {members}|of {members} with {size} in each|of {members}. each {group} ^have {size} {members})',
      '{A} ^<lose> {lost?} {members}',
      '[<ownsFinally A final member>]',
    ],
    questions: {
      final: '<askLeft A member>',
      lost: '<askLost A member>',
      'groupCount*size': '<askInitial A member>',
    },
  },
  {
    id: 'two-kinds-of-groups',
    weight: 4,
    variables: { first: 'small', second: 'small', size: 'small' },
    facts: [
      '{A} ^(have|buy|fill) {first} {groups} of {color} {members} and {second} {groups} of {color2} {members}',
      GROUP_SIZE,
    ],
    questions: {
      '(first+second)*size': 'how many {members} (^do {A} have|^are there) [<total>]',
      'first*size': 'how many {color} {members} (^do {A} have|^are there)',
      'second*size': 'how many {color2} {members} (^do {A} have|^are there)',
      'first+second': 'how many {groups} (^do {A} have|^are there) [<total>]',
      '(first-second)*size': 'how many more {color} {members} than {color2} {members} ^are there',
    },
  },
  {
    id: 'groups-given-away',
    weight: 2,
    variables: { gone: 'small', kept: 'small', start: '=gone+kept', size: 'small' },
    facts: [
      '{A} ^(have|buy) {start} {groups} of {members}',
      '{A} ^(give away|sell|use|lose) {gone} [of the] {groups}',
      GROUP_SIZE,
    ],
    questions: {
      'kept*size': 'how many {members} (^do {A} [still] have [left]|^are left)',
      'gone*size': 'how many {members} did {A} (give away|sell|use|lose)',
      kept: 'how many {groups} (^do {A} have left|^are left)',
    },
  },
  {
    id: 'two-group-sizes',
    weight: 2,
    variables: { first: 'small', size: 'small', second: 'small', otherSize: 'small' },
    facts: [
      '({A} ^(have|buy)|there ^are) {first} [{color}] {groups} (of|with) {size} {members} [each] and {second} [{color2}] {groups} (of|with) {otherSize} [{members}] [each]',
    ],
    questions: {
      'first*size+second*otherSize':
        'how many {members} (^are there|^do {A} have|is that) [<total>]',
      'first+second': 'how many {groups} (^are there|^do {A} have) [<total>]',
    },
  },
  {
    id: 'nested-groups',
    weight: 3,
    variables: { outer: 'small', inner: 'small', size: 'small', total: '=outer*inner*size' },
    facts: [
      '({A} ^(have|order)|there ^are) {outer} {container2s}',
      'each {container2} ^(have|hold|contain) {inner} {groups}',
      GROUP_SIZE,
    ],
    questions: {
      total: 'how many {members} (^are there|^do {A} have) [<total>]',
      'outer*inner': 'how many {groups} (^are there|^do {A} have) [<total>]',
      'inner*size': 'how many {members} ^are in (each|one) {container2}',
    },
  },
  {
    id: 'mixed-groups',
    weight: 4,
    variables: { groupCount: 'small', first: 'small', second: 'small' },
    facts: [
      '({A} ^(have|make|pack)|there ^are) {groupCount} {containers}',
      'each [{container}|one] ^(have|hold|contain|get) {first} {items} and {second} {item2s}',
    ],
    questions: {
      'groupCount*(first+second)':
        'how many (items|things|{items} and {item2s}) ^are there [<total>]',
      'groupCount*(first-second)':
        'how many more {items} than {item2s} ^are there [<total>|in the {containers}]',
      'groupCount*first': 'how many {items} (^are there|^do {A} need) [<total>]',
      'groupCount*second': 'how many {item2s} (^are there|^do {A} need) [<total>]',
    },
  },
  {
    id: 'remainders',
    weight: 5,
    isUnordered: true,
    variables: { size: 'small', total: '13..400' },
    facts: ['({A} ^(have|need to pack|bake|collect)|there ^are) {total} {members}', GROUP_SIZE],
    questions: {
      'ceil(total/size)':
        'how many {groups} (^are needed (to (hold|fit|carry|take)|for) (them all|all of them|all the {members}|everyone)|^do {A} need (at least|so that none is left out|to fit them all))|<find> the (smallest|least|minimum|fewest) number of {groups} [needed]',
      'floor(total/size)':
        'how many (full|complete|whole) {groups} (can {A} (make|fill)|^are there)|how many {groups} can (be|{A}) (completely fill|fill completely)',
      'total mod size':
        'how many {members} (^are left [over]|will be left over|remain|do not fit) [after filling the {groups}]|how many {members} ^are in the last {group} that is not full',
    },
  },
  {
    id: 'sharing-leftover',
    weight: 2,
    variables: { people: 'small', total: '13..200' },
    facts: [
      '{A} ^(share|divide|split) {total} {items} <evenly> (among|between) {people} {recipients}|{total} {items} for {people} {recipients}, the same number each',
    ],
    questions: {
      'total mod people':
        'how many [{items}] (^are left [over]|remain|will be left|are extra)|<find> the remainder',
      'floor(total/people)': 'how many whole {items} (^do each {recipient} get|each)',
    },
  },
  {
    id: 'dozens',
    weight: 2,
    variables: { dozenCount: 'small', lost: '2..20', total: '=dozenCount*12' },
    facts: ['{A} ^(buy|have|bake|order|sell|see) {dozenCount} dozen {items}'],
    questions: {
      total: 'how many {items} (^do {A} (have|buy|get)|is that) [<total>]',
      'total-lost': '{A} ^<lose> {lost}. <askLeft A item>',
    },
  },
  {
    id: 'array',
    weight: 2,
    words: {
      cell: 'chair, seat, tree, plant, tile, desk, stamp, window, soldier, cookie, car, solar panel',
    },
    variables: { rowCount: 'factor', size: 'factor', total: '=rowCount*size' },
    facts: [
      '(a {location} ^have|there ^are|{A} ^(set up|plant|arrange)) ({rowCount} rows (of|with) {size} {cells} [each|in each row|per row]|{rowCount} rows and {size} columns of {cells}|{total} {cells} in ({rowCount} [equal] rows|rows of {size}))',
    ],
    questions: {
      total: 'how many {cells} [^are there] [<total>]',
      size: 'how many {cells} (^are in each row|per row)',
      rowCount: 'how many rows [^are there]',
    },
  },
  {
    id: 'cut-pieces',
    weight: 3,
    words: {
      strip: 'rope, ribbon, board, wire, pipe, string, plank, cable, fence, roll of tape, log',
    },
    variables: { pieceCount: 'small', piece: 'measure', total: '=pieceCount*piece' },
    facts: [
      '(a {strip} ^be {total} {lengths} long|{A} ^have {total} {lengths} of {strip}). ({A} ^cut it|it ^be (cut|divided)) into ({pieceCount} equal (pieces|parts|lengths)|pieces [that are] {piece} {lengths} (long|each))|{A} ^(need|have|join) {pieceCount} pieces of {strip}, each {piece} {lengths} long',
    ],
    questions: {
      piece: 'how long ^be each (piece|part|one)',
      pieceCount: 'how many pieces (^are there|^do {A} get|can be cut)',
      total: '<find> the total length|how (much {strip}|many {lengths}) is that <total>',
    },
  },
];
