export const FEMALE_NAMES = `Abby Aisha Alice Amara Amy Ana Angela Anita Ava Beth Bianca Brenda
  Camila Carla Carol Chloe Claire Dana Debra Diana Elena Ella Emily Emma Erin Eva Faith Fatima Fiona
  Gina Gloria Grace Hana Hannah Heidi Helen Holly Imani Irene Isabel Jane Janet Jasmine Jenna Jill
  Julia Karen Kate Kelly Kim Laura Leah Lila Linda Lisa Lucy Maria Mary Maya Megan Mei Mia Molly
  Nadia Naomi Nina Nora Olga Olivia Paula Priya Rachel Rita Rosa Ruth Sofia Stella Susan Tara Tina
  Vera Wendy Yuki Zoe Mom Grandma Sue Ann Sarah Jennifer Nicole Lily Rose April Hope Joy`.split(
  /\s+/,
);

export const MALE_NAMES = `Aaron Adam Ahmed Alan Alex Andre Andy Arjun Ben Bob Brian Bruce Caleb
  Carl Carlos Chris Cody Craig Daniel Dave Dean Diego Dylan Ed Eli Eric Ethan Felix Gary George Greg
  Hassan Henry Hugo Ian Isaac Ivan Jack Jake James Jeff Jerry Joe John Jorge Josh Kenji Kevin Kyle
  Larry Leo Liam Luis Luke Marco Mason Matt Max Nate Neil Nick Noah Omar Oscar Owen Paul Pedro Peter
  Phil Raj Ray Rob Roger Ryan Sean Simon Steve Ted Todd Tony Victor Wei Zach Dad Grandpa Bill Mark
  Will Michael David Robert Frank`.split(/\s+/);

export const OCCUPATIONS =
  `baker farmer teacher waiter waitress chef cook florist gardener librarian
  painter builder carpenter plumber mechanic driver pilot sailor fisherman shopkeeper cashier clerk
  manager coach nurse doctor vet zookeeper scientist student boy girl man woman collector artist
  author tailor jeweler grocer butcher vendor trader courier mailman janitor principal hiker runner
  cyclist swimmer camper magician clown musician photographer engineer designer owner worker
  customer tourist rancher beekeeper potter barber salesman contractor ranger`.split(/\s+/);

/** Subjects whose pronoun is "it". */
export const ORGANIZATIONS = `store shop bakery cafe restaurant factory farm company school library
  cafeteria warehouse club charity museum zoo hotel hospital team class town city orchard nursery
  theater bookstore supermarket office crew band troop shelter dealership machine robot squirrel
  dog rabbit monkey bird elephant bear ship truck`.split(/\s+/);
