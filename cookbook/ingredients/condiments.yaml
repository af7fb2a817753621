# Oils and fats
oil: { synonyms: [cooking oil], isStaple: true, isLiquid: true, nutrientRef: ciqual:17001, gramsPerCup: 218 }
vegetable-oil: { synonyms: [neutral oil, salad oil, frying oil, flavorless oil], parent: oil, isStaple: true, isLiquid: true, nutrientRef: ciqual:17001, gramsPerCup: 218 }
canola-oil: { synonyms: [rapeseed oil], parent: oil, isStaple: true, isLiquid: true, nutrientRef: ciqual:17130, gramsPerCup: 218 }
olive-oil: { synonyms: [light olive oil], parent: oil, isStaple: true, isLiquid: true, nutrientRef: ciqual:17270, gramsPerCup: 216 }
extra-virgin-olive-oil: { name: extra-virgin olive oil, synonyms: [EVOO, virgin olive oil], parent: olive-oil, isStaple: true, isLiquid: true, nutrientRef: ciqual:17270, gramsPerCup: 216 }
sunflower-oil: { synonyms: [safflower oil], parent: oil, isStaple: true, isLiquid: true, nutrientRef: ciqual:17440, gramsPerCup: 218 }
corn-oil: { parent: oil, isStaple: true, isLiquid: true, nutrientRef: ciqual:17190, gramsPerCup: 218 }
grapeseed-oil: { parent: oil, isStaple: true, isLiquid: true, nutrientRef: ciqual:17350, gramsPerCup: 218 }
avocado-oil: { parent: oil, isStaple: true, isLiquid: true, nutrientRef: ciqual:17100, gramsPerCup: 218 }
rice-bran-oil: { parent: oil, isStaple: true, isLiquid: true, nutrientRef: ciqual:17390, gramsPerCup: 218 }
cooking-spray: { synonyms: [oil spray, spray oil, nonstick cooking spray, nonstick spray, olive oil spray, vegetable oil spray], parent: oil, allergens: [soy], isStaple: true, isLiquid: true, nutrientRef: ciqual:17001, gramsPerCup: 218, gramsPerPiece: 0.3 }
peanut-oil: { synonyms: [groundnut oil], substitutes: [vegetable-oil], allergens: [peanuts], isLiquid: true, nutrientRef: ciqual:17040, gramsPerCup: 216 }
sesame-oil: { synonyms: [toasted sesame oil, dark sesame oil, Asian sesame oil], allergens: [sesame], isLiquid: true, nutrientRef: ciqual:17400, gramsPerCup: 218 }
coconut-oil: { synonyms: [virgin coconut oil], substitutes: [butter], isLiquid: true, nutrientRef: ciqual:16040, gramsPerCup: 218 }
walnut-oil: { allergens: [nuts], isLiquid: true, nutrientRef: ciqual:17220, gramsPerCup: 218 }
truffle-oil: { isLiquid: true, nutrientRef: ciqual:17270, gramsPerCup: 216 } # nearest food
chili-oil: { synonyms: [chilli oil, chile oil], substitutes: [chili-crisp], allergens: [soy, sesame], isLiquid: true, nutrientRef: ciqual:17001, gramsPerCup: 218 } # nearest food
lard: { synonyms: [pork fat], substitutes: [shortening], strictestDiet: omnivore, nutrientRef: ciqual:16520, gramsPerCup: 205 }
duck-fat: { synonyms: [goose fat], substitutes: [lard], strictestDiet: omnivore, nutrientRef: ciqual:16550, gramsPerCup: 205 }
bacon-fat: { synonyms: [bacon grease, bacon drippings], strictestDiet: omnivore, nutrientRef: usda:04609, gramsPerCup: 206 }
beef-tallow: { synonyms: [beef dripping, tallow], strictestDiet: omnivore }
suet: { synonyms: [beef suet], allergens: [gluten], strictestDiet: omnivore }

# Vinegars
vinegar: { isLiquid: true, nutrientRef: ciqual:11018, gramsPerCup: 238 }
white-vinegar: { synonyms: [distilled vinegar, distilled white vinegar], parent: vinegar, substitutes: [apple-cider-vinegar, white-wine-vinegar], isLiquid: true, nutrientRef: usda:02053, gramsPerCup: 238 }
apple-cider-vinegar: { synonyms: [cider vinegar], parent: vinegar, substitutes: [white-wine-vinegar, rice-vinegar, white-vinegar], allergens: [sulfites], isLiquid: true, nutrientRef: usda:02048, gramsPerCup: 239 }
red-wine-vinegar: { synonyms: [wine vinegar], parent: vinegar, substitutes: [white-wine-vinegar, sherry-vinegar, apple-cider-vinegar], allergens: [sulfites], isLiquid: true, nutrientRef: usda:02068, gramsPerCup: 239 }
white-wine-vinegar: { synonyms: [Champagne vinegar], parent: vinegar, substitutes: [apple-cider-vinegar, red-wine-vinegar], allergens: [sulfites], isLiquid: true, nutrientRef: ciqual:11018, gramsPerCup: 239 }
sherry-vinegar: { parent: vinegar, substitutes: [red-wine-vinegar], allergens: [sulfites], isLiquid: true, nutrientRef: ciqual:11018, gramsPerCup: 239 }
balsamic-vinegar: { synonyms: [balsamic, white balsamic vinegar], parent: vinegar, allergens: [sulfites], isLiquid: true, nutrientRef: ciqual:11091, gramsPerCup: 255 }
rice-vinegar: { synonyms: [rice wine vinegar, seasoned rice vinegar], parent: vinegar, substitutes: [apple-cider-vinegar, white-wine-vinegar], isLiquid: true, nutrientRef: usda:02053, gramsPerCup: 238 } # nearest food
malt-vinegar: { parent: vinegar, substitutes: [apple-cider-vinegar], allergens: [gluten], isLiquid: true, nutrientRef: ciqual:11018, gramsPerCup: 239 }
black-vinegar: { synonyms: [Chinkiang vinegar, Chinese black vinegar], parent: vinegar, substitutes: [rice-vinegar], allergens: [gluten], isLiquid: true, nutrientRef: ciqual:11018, gramsPerCup: 245 } # nearest food
balsamic-glaze: { synonyms: [balsamic reduction], allergens: [sulfites], isLiquid: true, nutrientRef: ciqual:11091, gramsPerCup: 300 } # nearest food

# Sauces and pastes
soy-sauce: { synonyms: [soya sauce, shoyu, light soy sauce, soy], substitutes: [tamari, coconut-aminos], allergens: [gluten, soy], isLiquid: true, nutrientRef: usda:16123, gramsPerCup: 255 }
low-sodium-soy-sauce: { name: low-sodium soy sauce, synonyms: [reduced-sodium soy sauce, reduced-salt soy sauce], parent: soy-sauce, substitutes: [tamari], allergens: [gluten, soy], isLiquid: true, nutrientRef: usda:16424, gramsPerCup: 255 }
dark-soy-sauce: { parent: soy-sauce, allergens: [gluten, soy], isLiquid: true, nutrientRef: ciqual:11104, gramsPerCup: 270 }
sweet-soy-sauce: { synonyms: [kecap manis], allergens: [gluten, soy], isLiquid: true, nutrientRef: ciqual:11216, gramsPerCup: 300 }
tamari: { synonyms: [gluten-free soy sauce, tamari soy sauce], substitutes: [soy-sauce, coconut-aminos], allergens: [soy], isLiquid: true, nutrientRef: usda:16124, gramsPerCup: 288 }
coconut-aminos: { substitutes: [tamari], isLiquid: true, nutrientRef: ciqual:11216, gramsPerCup: 250 } # nearest food
fish-sauce: { synonyms: [nam pla, Thai fish sauce, Asian fish sauce, nuoc mam], allergens: [fish], strictestDiet: pescatarian, isLiquid: true, nutrientRef: ciqual:11194, gramsPerCup: 288 }
oyster-sauce: { substitutes: [hoisin-sauce], allergens: [gluten, soy, molluscs], strictestDiet: pescatarian, isLiquid: true, nutrientRef: ciqual:11223, gramsPerCup: 288 }
hoisin-sauce: { synonyms: [hoisin], allergens: [gluten, soy, sesame], isLiquid: true, nutrientRef: usda:06175, gramsPerCup: 256 }
teriyaki-sauce: { synonyms: [teriyaki marinade], allergens: [gluten, soy, sesame], isLiquid: true, nutrientRef: ciqual:11301, gramsPerCup: 288 }
ponzu: { synonyms: [ponzu sauce], allergens: [gluten, fish, soy], strictestDiet: pescatarian, isLiquid: true }
black-bean-sauce: { synonyms: [black bean garlic sauce], allergens: [gluten, soy] }
plum-sauce: { synonyms: [duck sauce], substitutes: [sweet-chili-sauce], isLiquid: true, nutrientRef: usda:27046, gramsPerCup: 305 }
sweet-and-sour-sauce: { allergens: [gluten, soy], isLiquid: true, nutrientRef: ciqual:11163, gramsPerCup: 270 }
sweet-chili-sauce: { synonyms: [sweet chilli sauce, Thai sweet chili sauce, sweet chile sauce], isLiquid: true, nutrientRef: usda:27046, gramsPerCup: 300 } # nearest food
worcestershire-sauce: { name: Worcestershire sauce, synonyms: [Worcestershire, Worcester sauce], allergens: [gluten, fish, soy], strictestDiet: pescatarian, isLiquid: true, nutrientRef: usda:06971, gramsPerCup: 275 }
tonkatsu-sauce: { synonyms: [katsu sauce], allergens: [gluten, soy], isLiquid: true, nutrientRef: ciqual:11100, gramsPerCup: 280 } # nearest food
steak-sauce: { synonyms: [brown sauce, HP sauce], allergens: [gluten], isLiquid: true, nutrientRef: usda:27048, gramsPerCup: 272 }
hot-sauce: { synonyms: [hot pepper sauce, Tabasco, Tabasco sauce, pepper sauce, chili sauce, chilli sauce], substitutes: [sriracha], isLiquid: true, nutrientRef: usda:06168, gramsPerCup: 226 }
buffalo-sauce: { name: Buffalo sauce, synonyms: [Buffalo wing sauce, wing sauce], substitutes: [hot-sauce], allergens: [milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: usda:06168, gramsPerCup: 226 } # nearest food
sriracha: { synonyms: [sriracha sauce], substitutes: [chili-garlic-sauce, hot-sauce, sambal-oelek], allergens: [sulfites], isLiquid: true, nutrientRef: usda:06631, gramsPerCup: 280 }
chili-garlic-sauce: { synonyms: [chilli garlic sauce], substitutes: [sambal-oelek, sriracha], allergens: [sulfites], nutrientRef: usda:06631, gramsPerCup: 260 } # nearest food
sambal-oelek: { synonyms: [sambal, chili paste, chilli paste, chile paste], substitutes: [chili-garlic-sauce, sriracha], allergens: [sulfites], nutrientRef: usda:06631, gramsPerCup: 260 } # nearest food
peri-peri-sauce: { name: peri-peri sauce, synonyms: [piri-piri sauce], substitutes: [hot-sauce], isLiquid: true, nutrientRef: usda:06168, gramsPerCup: 226 } # nearest food
chili-crisp: { synonyms: [chili crunch, crispy chilli oil], substitutes: [chili-oil], allergens: [peanuts, soy, sesame], nutrientRef: ciqual:17001, gramsPerCup: 220 } # nearest food
gochujang: { synonyms: [Korean chili paste, gochujang paste], allergens: [gluten, soy], nutrientRef: usda:06175, gramsPerCup: 300 } # nearest food
doubanjiang: { synonyms: [chili bean paste, chilli bean sauce], allergens: [gluten, soy], nutrientRef: ciqual:20916, gramsPerCup: 275 } # nearest food
miso: { synonyms: [miso paste], allergens: [gluten, soy], nutrientRef: ciqual:20916, gramsPerCup: 275 }
white-miso: { synonyms: [white miso paste, shiro miso], parent: miso, substitutes: [red-miso], allergens: [gluten, soy], nutrientRef: ciqual:20916, gramsPerCup: 275 }
red-miso: { synonyms: [red miso paste], parent: miso, substitutes: [white-miso], allergens: [gluten, soy], nutrientRef: ciqual:20916, gramsPerCup: 275 }
harissa: { synonyms: [harissa paste, rose harissa], substitutes: [sambal-oelek], nutrientRef: ciqual:11112, gramsPerCup: 250 }
chipotle-paste: { substitutes: [chipotle-in-adobo], nutrientRef: ciqual:11112, gramsPerCup: 250 } # nearest food
red-curry-paste: { synonyms: [Thai red curry paste], substitutes: [green-curry-paste], allergens: [crustaceans], strictestDiet: pescatarian, nutrientRef: ciqual:11112, gramsPerCup: 250 } # nearest food
green-curry-paste: { synonyms: [Thai green curry paste], substitutes: [red-curry-paste], allergens: [crustaceans], strictestDiet: pescatarian, nutrientRef: ciqual:11112, gramsPerCup: 250 } # nearest food
curry-paste: { synonyms: [Indian curry paste, tikka paste, tandoori paste], allergens: [mustard], nutrientRef: ciqual:11112, gramsPerCup: 250 } # nearest food
tamarind-paste: { synonyms: [tamarind, tamarind concentrate, tamarind pulp], nutrientRef: usda:09322, gramsPerCup: 250 }
shrimp-paste: { synonyms: [belacan], allergens: [crustaceans], strictestDiet: pescatarian }
anchovy-paste: { substitutes: [anchovy], allergens: [fish], strictestDiet: pescatarian, nutrientRef: ciqual:26177, gramsPerCup: 240 } # nearest food
garlic-paste: { synonyms: [garlic puree], substitutes: [garlic], nutrientRef: ciqual:11000, gramsPerCup: 240 }
ginger-paste: { synonyms: [ginger puree], substitutes: [ginger], nutrientRef: ciqual:11074, gramsPerCup: 240 }
achiote-paste: { synonyms: [achiote, annatto] }
ketchup: { synonyms: [tomato ketchup, catsup], allergens: [celery], nutrientRef: ciqual:11008, gramsPerCup: 240 }
mayonnaise: { synonyms: [mayo, whole-egg mayonnaise], substitutes: [vegan-mayonnaise], allergens: [eggs, mustard], strictestDiet: vegetarian, nutrientRef: ciqual:11054, gramsPerCup: 220 }
light-mayonnaise: { synonyms: [light mayo, reduced-fat mayonnaise], parent: mayonnaise, allergens: [eggs, mustard], strictestDiet: vegetarian, nutrientRef: ciqual:11079, gramsPerCup: 235 }
japanese-mayonnaise: { name: Japanese mayonnaise, synonyms: [Kewpie mayonnaise, Kewpie mayo, Kewpie], parent: mayonnaise, allergens: [eggs, soy, mustard], strictestDiet: vegetarian, nutrientRef: ciqual:11054, gramsPerCup: 220 }
vegan-mayonnaise: { synonyms: [vegan mayo], allergens: [soy, mustard], nutrientRef: ciqual:11054, gramsPerCup: 220 } # nearest food
aioli: { synonyms: [garlic mayonnaise], substitutes: [mayonnaise], allergens: [eggs, mustard], strictestDiet: vegetarian, nutrientRef: ciqual:11168, gramsPerCup: 220 }
mustard: { synonyms: [prepared mustard], allergens: [mustard, sulfites], nutrientRef: ciqual:11013, gramsPerCup: 250 }
dijon-mustard: { name: Dijon mustard, synonyms: [Dijon, Dijon-style mustard], parent: mustard, substitutes: [whole-grain-mustard, yellow-mustard], allergens: [mustard, sulfites], nutrientRef: ciqual:11013, gramsPerCup: 250 }
yellow-mustard: { synonyms: [American mustard], parent: mustard, substitutes: [dijon-mustard], allergens: [mustard], nutrientRef: usda:02046, gramsPerCup: 249 }
whole-grain-mustard: { name: whole-grain mustard, synonyms: [wholegrain mustard, grainy mustard, seeded mustard, stone-ground mustard, spicy brown mustard], parent: mustard, substitutes: [dijon-mustard], allergens: [mustard, sulfites], nutrientRef: ciqual:11021, gramsPerCup: 250 }
english-mustard: { name: English mustard, synonyms: [hot mustard], parent: mustard, substitutes: [dijon-mustard], allergens: [gluten, mustard], nutrientRef: ciqual:11013, gramsPerCup: 250 }
honey-mustard: { allergens: [eggs, mustard], strictestDiet: vegetarian, nutrientRef: usda:04703, gramsPerCup: 250 }
barbecue-sauce: { synonyms: [BBQ sauce, barbeque sauce], allergens: [celery, mustard], isLiquid: true, nutrientRef: ciqual:11100, gramsPerCup: 286 }
tartar-sauce: { synonyms: [tartare sauce], allergens: [eggs, mustard], strictestDiet: vegetarian, nutrientRef: ciqual:11051, gramsPerCup: 230 }
cocktail-sauce: { synonyms: [seafood sauce], allergens: [eggs, fish, mustard], strictestDiet: pescatarian, nutrientRef: usda:27051, gramsPerCup: 260 }
horseradish: { synonyms: [prepared horseradish], allergens: [sulfites], nutrientRef: usda:02055, gramsPerCup: 240 }
horseradish-sauce: { synonyms: [creamed horseradish, horseradish cream], allergens: [eggs, milk, mustard, sulfites], strictestDiet: vegetarian }
wasabi: { synonyms: [wasabi paste], allergens: [mustard], nutrientRef: usda:27064, gramsPerCup: 320 }
ranch-dressing: { synonyms: [ranch], allergens: [eggs, soy, milk, mustard], strictestDiet: vegetarian, isLiquid: true, nutrientRef: usda:04639, gramsPerCup: 240 }
blue-cheese-dressing: { substitutes: [ranch-dressing], allergens: [eggs, soy, milk, mustard], strictestDiet: vegetarian, isLiquid: true, nutrientRef: usda:04539, gramsPerCup: 245 }
caesar-dressing: { name: Caesar dressing, allergens: [eggs, fish, soy, milk, mustard], strictestDiet: omnivore, isLiquid: true, nutrientRef: usda:43015, gramsPerCup: 235 }
italian-dressing: { name: Italian dressing, synonyms: [Italian salad dressing], substitutes: [vinaigrette], isLiquid: true, nutrientRef: usda:04114, gramsPerCup: 235 }
vinaigrette: { synonyms: [French dressing, salad dressing, balsamic vinaigrette], allergens: [mustard, sulfites], isLiquid: true, nutrientRef: ciqual:11110, gramsPerCup: 240 }
thousand-island-dressing: { name: Thousand Island dressing, synonyms: [Russian dressing], allergens: [eggs, soy, mustard], strictestDiet: vegetarian, isLiquid: true, nutrientRef: usda:04017, gramsPerCup: 250 }
hollandaise-sauce: { synonyms: [hollandaise], allergens: [eggs, milk], strictestDiet: vegetarian, nutrientRef: ciqual:11105, gramsPerCup: 240 }
pesto: { synonyms: [basil pesto, green pesto, pesto sauce], allergens: [eggs, milk, nuts], strictestDiet: omnivore, nutrientRef: ciqual:11179, gramsPerCup: 250 }
red-pesto: { synonyms: [sun-dried tomato pesto], substitutes: [pesto], allergens: [eggs, milk, nuts], strictestDiet: omnivore, nutrientRef: ciqual:11210, gramsPerCup: 250 }
vegan-pesto: { allergens: [nuts], nutrientRef: ciqual:11179, gramsPerCup: 250 } # nearest food
tapenade: { synonyms: [olive tapenade], allergens: [fish], strictestDiet: pescatarian, nutrientRef: ciqual:11043, gramsPerCup: 240 }
salsa: { synonyms: [tomato salsa, picante sauce], substitutes: [pico-de-gallo], nutrientRef: usda:06164, gramsPerCup: 260 }
salsa-verde: { synonyms: [green salsa, tomatillo salsa], substitutes: [salsa], nutrientRef: usda:27047, gramsPerCup: 250 }
pico-de-gallo: { substitutes: [salsa], nutrientRef: usda:06164, gramsPerCup: 240 } # nearest food
guacamole: { nutrientRef: ciqual:25620, gramsPerCup: 235 }
hummus: { synonyms: [houmous, hommus], allergens: [sesame], nutrientRef: ciqual:25621, gramsPerCup: 246 }
tzatziki: { synonyms: [tzatziki sauce], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:19864, gramsPerCup: 240 }
mint-sauce: { allergens: [sulfites] }
tahini: { synonyms: [tahini paste, sesame paste], allergens: [sesame], nutrientRef: ciqual:15203, gramsPerCup: 240 }
mango-chutney: { synonyms: [chutney], nutrientRef: ciqual:31037, gramsPerCup: 300 } # nearest food
pomegranate-molasses: { isLiquid: true, nutrientRef: ciqual:31067, gramsPerCup: 320 } # nearest food
liquid-smoke: { isLiquid: true, nutrientRef: ciqual:18066, gramsPerCup: 240 } # nearest food
mirin: { synonyms: [sweet rice wine], isLiquid: true, nutrientRef: ciqual:1006, gramsPerCup: 260 } # nearest food

# Pickles
olive: { plural: olives, nutrientRef: ciqual:13184, gramsPerCup: 135, gramsPerPiece: 4 }
black-olive: { plural: black olives, synonyms: [ripe olive, Niçoise olive], parent: olive, substitutes: [kalamata-olive, green-olive], nutrientRef: ciqual:13032, gramsPerCup: 135, gramsPerPiece: 4 }
green-olive: { plural: green olives, synonyms: [Castelvetrano olive, pimento-stuffed olive], parent: olive, substitutes: [black-olive, kalamata-olive], nutrientRef: ciqual:13033, gramsPerCup: 135, gramsPerPiece: 4 }
kalamata-olive: { name: Kalamata olive, plural: Kalamata olives, parent: olive, substitutes: [black-olive], nutrientRef: ciqual:13186, gramsPerCup: 135, gramsPerPiece: 4 }
caper: { plural: capers, synonyms: [baby caper], nutrientRef: usda:02054, gramsPerCup: 138 }
dill-pickle: { plural: dill pickles, synonyms: [pickle, gherkin, pickle chip, dill pickle chip, pickled cucumber], substitutes: [cornichon], allergens: [mustard], nutrientRef: usda:11937, gramsPerCup: 143, gramsPerPiece: 65, gramsPerUnit: { slice: 7 } }
cornichon: { plural: cornichons, substitutes: [dill-pickle], allergens: [mustard, sulfites], nutrientRef: ciqual:11004, gramsPerCup: 150, gramsPerPiece: 8 }
pickle-relish: { synonyms: [relish, sweet relish, sweet pickle relish], substitutes: [dill-pickle], allergens: [mustard], nutrientRef: usda:11945, gramsPerCup: 245 }
pickled-jalapeno: { name: pickled jalapeño, plural: pickled jalapeños, synonyms: [jarred jalapeño, canned jalapeño], substitutes: [jalapeno], nutrientRef: usda:11632, gramsPerCup: 136, gramsPerPiece: 22, gramsPerUnit: { slice: 2 } }
pepperoncini: { allergens: [sulfites], nutrientRef: usda:31034, gramsPerCup: 130, gramsPerPiece: 10 } # nearest food
pickled-onion: { plural: pickled onions, synonyms: [pickled red onion], allergens: [sulfites], nutrientRef: ciqual:11097, gramsPerCup: 150 } # nearest food
pickled-ginger: { synonyms: [sushi ginger, gari] }
kimchi: { synonyms: [kimchee], allergens: [crustaceans, fish], strictestDiet: pescatarian, nutrientRef: usda:11118, gramsPerCup: 150 }
preserved-lemon: { plural: preserved lemons }

# Sweet spreads and syrups
honey: { synonyms: [runny honey, clear honey], substitutes: [maple-syrup, agave-syrup], strictestDiet: vegetarian, isLiquid: true, nutrientRef: ciqual:31008, gramsPerCup: 339 }
hot-honey: { substitutes: [honey], strictestDiet: vegetarian, isLiquid: true, nutrientRef: ciqual:31008, gramsPerCup: 339 } # nearest food
maple-syrup: { substitutes: [honey, agave-syrup], isLiquid: true, nutrientRef: ciqual:31034, gramsPerCup: 315 }
agave-syrup: { synonyms: [agave, agave nectar], substitutes: [maple-syrup, honey], isLiquid: true, nutrientRef: usda:19912, gramsPerCup: 330 }
jam: { synonyms: [jelly, preserves, fruit preserves], nutrientRef: ciqual:31006, gramsPerCup: 320 }
strawberry-jam: { synonyms: [strawberry preserves, strawberry jelly], parent: jam, substitutes: [raspberry-jam], nutrientRef: ciqual:31024, gramsPerCup: 320 }
raspberry-jam: { synonyms: [raspberry preserves], parent: jam, substitutes: [strawberry-jam], nutrientRef: ciqual:31062, gramsPerCup: 320 }
apricot-jam: { synonyms: [apricot preserves], parent: jam, substitutes: [orange-marmalade], nutrientRef: ciqual:31037, gramsPerCup: 320 }
fig-jam: { synonyms: [fig preserves], parent: jam, substitutes: [apricot-jam], nutrientRef: ciqual:30994, gramsPerCup: 320 }
red-currant-jelly: { synonyms: [redcurrant jelly, currant jelly], nutrientRef: ciqual:31095, gramsPerCup: 320 }
orange-marmalade: { synonyms: [marmalade], substitutes: [apricot-jam], nutrientRef: ciqual:31039, gramsPerCup: 320 }
lemon-curd: { allergens: [eggs, milk], strictestDiet: vegetarian, nutrientRef: ciqual:31040, gramsPerCup: 300 } # nearest food
peanut-butter: { synonyms: [creamy peanut butter, smooth peanut butter, crunchy peanut butter, chunky peanut butter], substitutes: [almond-butter, sunflower-seed-butter], allergens: [peanuts], nutrientRef: ciqual:15202, gramsPerCup: 258 }
almond-butter: { substitutes: [peanut-butter, cashew-butter], allergens: [nuts], nutrientRef: usda:12195, gramsPerCup: 250 }
cashew-butter: { substitutes: [almond-butter], allergens: [nuts] }
sunflower-seed-butter: { synonyms: [sunflower butter], nutrientRef: usda:12040, gramsPerCup: 256 }
apple-butter: {}
chocolate-hazelnut-spread: { synonyms: [Nutella, hazelnut spread, chocolate spread], allergens: [soy, milk, nuts], strictestDiet: vegetarian, nutrientRef: ciqual:31032, gramsPerCup: 296 }
dulce-de-leche: { substitutes: [caramel-sauce], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:31040, gramsPerCup: 304 }
caramel-sauce: { synonyms: [caramel, salted caramel sauce, toffee sauce, salted caramel], substitutes: [dulce-de-leche], allergens: [milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: usda:19364, gramsPerCup: 328 }
chocolate-sauce: { synonyms: [chocolate syrup, hot fudge sauce], allergens: [soy, milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: ciqual:11300, gramsPerCup: 300 }
yeast-extract: { synonyms: [Marmite, Vegemite], allergens: [gluten, celery] }
