import { foldAccents, nameKey } from '../formats/text';
import { fillWording } from '../wording';
import { disposers, gives, idsOf, isTransfer, nameOf, namesOf, type Rule } from './rule';
import type { Person, TitleOwner } from './subject';

/** Everyone on the title must join in disposing of the asset. A spouse may join them. */
export const notTitleOwner: Rule = ({ subject }) => {
  const sellers = disposers(subject);
  if (sellers.length === 0) return [];
  const absent = subject.titleOwners.filter(owner => !sellers.some(seller => mayBe(owner, seller)));
  const anyPresent = absent.length < subject.titleOwners.length;
  return absent.map(({ fullName, idNumber }) => {
    const owner = nameOf({ fullName: fullName?.value ?? null, idNumber: idNumber?.value ?? '' });
    const namesake = sellers.some(({ fullName }) => nameKey(fullName ?? '') === nameKey(owner));
    const text = namesake ? OTHER_ID : anyPresent ? OWNER_MISSING : NOT_OWNER;
    return {
      rule: 'not_title_owner',
      severity: 'high',
      match: [nameKey(owner), ...idsOf(sellers)],
      wording: fillWording(text, { owner, names: namesOf(sellers) }),
    };
  });
};

const NOT_OWNER = {
  vi: '{names} không phải chủ sở hữu ghi trên giấy chứng nhận. Giấy chứng nhận ghi tên {owner}.',
  en: '{names} is not the owner on the title, which names {owner}.',
};
const OWNER_MISSING = {
  vi: 'Giấy chứng nhận còn ghi tên {owner}, nhưng người này không thuộc bên định đoạt tài sản.',
  en: 'The title also names {owner}, who is not among those disposing of the asset.',
};
const OTHER_ID = {
  vi: 'Giấy chứng nhận ghi tên {owner} nhưng với số định danh khác.',
  en: 'The title names {owner}, but with a different ID number.',
};

/** An ID number decides. Older titles show a 9-digit number or none, and then the name does. */
function mayBe({ fullName, idNumber }: TitleOwner, person: Person): boolean {
  if (idNumber?.value === person.idNumber) return true;
  if (idNumber?.sure && idNumber.value.length === person.idNumber.length) return false;
  // A party has no name until they join, and forwarding checks again after that.
  if (!fullName || person.fullName === null) return true;
  const spelling = fullName.sure ? nameKey : foldAccents;
  return spelling(fullName.value) === spelling(person.fullName);
}

/** Family Law 35(2): marital real estate and registered vehicles need both spouses. */
export const loneSeller: Rule = ({ subject }) => {
  const [seller, another] = subject.people.filter(gives);
  const disposes = isTransfer(subject) || subject.transaction === 'mortgage';
  if (!disposes || !seller || another || subject.assets.length === 0) return [];
  if (subject.maritalStated) return [];
  const wording = fillWording(
    {
      vi: '{name} một mình định đoạt tài sản mà hồ sơ chưa ghi tình trạng hôn nhân. Tài sản chung của vợ chồng cần cả hai người đồng ý.',
      en: '{name} disposes of the asset alone, and the case has no marital statement. Marital property needs both spouses.',
    },
    { name: nameOf(seller) },
  );
  return [{ rule: 'lone_seller', severity: 'medium', match: [seller.idNumber], wording }];
};

/** Digit 4 gives the century and digits 5 and 6 the year. Some real numbers break the pattern. */
export const idAgainstBirthYear: Rule = ({ subject }) =>
  subject.people.flatMap(person => {
    const { idNumber, dateOfBirth } = person;
    const century = 1900 + 100 * Math.floor(Number(idNumber[3]) / 2);
    const implied = century + Number(idNumber.slice(4, 6));
    const born = Number(dateOfBirth?.slice(0, 4) ?? implied);
    if (born === implied) return [];
    const wording = fillWording(
      {
        vi: 'Số định danh của {name} ứng với năm sinh {implied}, nhưng năm sinh trên thẻ là {born}.',
        en: 'The ID number of {name} points to birth in {implied}, but the card says {born}.',
      },
      { name: nameOf(person), implied, born },
    );
    return [{ rule: 'id_birth_year', severity: 'low', match: [idNumber], wording }];
  });
