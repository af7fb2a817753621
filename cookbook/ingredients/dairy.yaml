# Milk, cream and yogurt
milk: { synonyms: [cow's milk], substitutes: [oat-milk, soy-milk, almond-milk], allergens: [milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: ciqual:19016, gramsPerCup: 244 }
whole-milk: { synonyms: [full-fat milk, full-cream milk], parent: milk, substitutes: [low-fat-milk], allergens: [milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: ciqual:19016, gramsPerCup: 244 }
low-fat-milk: { name: low-fat milk, synonyms: ["2% milk", "1% milk", semi-skimmed milk, reduced-fat milk], parent: milk, substitutes: [whole-milk, skim-milk], allergens: [milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: ciqual:19033, gramsPerCup: 244 }
skim-milk: { synonyms: [skimmed milk, nonfat milk, fat-free milk], parent: milk, substitutes: [low-fat-milk], allergens: [milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: ciqual:19051, gramsPerCup: 245 }
buttermilk: { substitutes: [kefir, yogurt], allergens: [milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: usda:01088, gramsPerCup: 245 }
kefir: { substitutes: [buttermilk], allergens: [milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: ciqual:19865, gramsPerCup: 243 }
cream: { allergens: [milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: ciqual:19417, gramsPerCup: 238 }
heavy-cream: { synonyms: [double cream, whipping cream, heavy whipping cream, thickened cream], parent: cream, allergens: [milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: usda:01053, gramsPerCup: 238 }
light-cream: { synonyms: [single cream, pouring cream], parent: cream, substitutes: [half-and-half, heavy-cream], allergens: [milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: ciqual:19436, gramsPerCup: 240 }
half-and-half: { name: half-and-half, synonyms: [half & half, half-and-half cream], substitutes: [light-cream, whole-milk], allergens: [milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: usda:01049, gramsPerCup: 242 }
whipped-cream: { synonyms: [squirty cream, whipped topping], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:19420, gramsPerCup: 60 }
clotted-cream: { allergens: [milk], strictestDiet: vegetarian }
sour-cream: { synonyms: [soured cream], substitutes: [yogurt, creme-fraiche], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01056, gramsPerCup: 230 }
creme-fraiche: { name: crème fraîche, substitutes: [sour-cream], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:19410, gramsPerCup: 230 }
mexican-crema: { name: Mexican crema, synonyms: [crema], substitutes: [sour-cream], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01056, gramsPerCup: 230 } # nearest food
yogurt: { synonyms: [yoghurt, plain yogurt, natural yogurt, natural yoghurt, plain yoghurt, whole-milk yogurt], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:19593, gramsPerCup: 245 }
greek-yogurt: { name: Greek yogurt, synonyms: [Greek yoghurt, Greek-style yogurt, Greek-style yoghurt, strained yogurt], parent: yogurt, substitutes: [sour-cream, skyr], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01293, gramsPerCup: 245 }
nonfat-greek-yogurt: { name: nonfat Greek yogurt, synonyms: [fat-free Greek yogurt], parent: greek-yogurt, substitutes: [skyr], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01256, gramsPerCup: 245 }
vanilla-yogurt: { synonyms: [vanilla yoghurt], substitutes: [yogurt], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:19575, gramsPerCup: 245 }
skyr: { substitutes: [greek-yogurt], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01256, gramsPerCup: 245 } # nearest food
labneh: { synonyms: [labne], substitutes: [greek-yogurt], allergens: [milk], strictestDiet: vegetarian }
custard: { synonyms: [vanilla custard, crème anglaise], allergens: [eggs, milk], strictestDiet: vegetarian, isLiquid: true, nutrientRef: ciqual:39700, gramsPerCup: 245 }

# Butter and eggs
butter: { substitutes: [margarine, vegan-butter], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:16400, gramsPerCup: 227 }
unsalted-butter: { synonyms: [sweet butter], parent: butter, substitutes: [salted-butter], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:16400, gramsPerCup: 227 }
salted-butter: { parent: butter, substitutes: [unsalted-butter], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01001, gramsPerCup: 227 }
ghee: { synonyms: [clarified butter], substitutes: [butter], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:16401, gramsPerCup: 205 }
margarine: { substitutes: [butter], allergens: [soy, milk], strictestDiet: vegetarian, nutrientRef: ciqual:16593, gramsPerCup: 227 }
egg: { plural: eggs, synonyms: [hen's egg], allergens: [eggs], strictestDiet: vegetarian, rawProtein: egg, nutrientRef: ciqual:22000, gramsPerCup: 243, gramsPerPiece: 57, refusePercent: 12 }
egg-white: { plural: egg whites, parent: egg, allergens: [eggs], strictestDiet: vegetarian, rawProtein: egg, nutrientRef: ciqual:22001, gramsPerCup: 243, gramsPerPiece: 33 }
egg-yolk: { plural: egg yolks, synonyms: [yolk], parent: egg, allergens: [eggs], strictestDiet: vegetarian, rawProtein: egg, nutrientRef: ciqual:22002, gramsPerCup: 243, gramsPerPiece: 17 }
hard-boiled-egg: { name: hard-boiled egg, plural: hard-boiled eggs, synonyms: [boiled egg, hard-cooked egg, cooked egg], allergens: [eggs], strictestDiet: vegetarian, nutrientRef: ciqual:22010, gramsPerCup: 136, gramsPerPiece: 50 }
quail-egg: { plural: quail eggs, synonyms: [quail's egg], allergens: [eggs], strictestDiet: vegetarian, rawProtein: egg, nutrientRef: ciqual:22050, gramsPerPiece: 10.1, refusePercent: 11 }
duck-egg: { plural: duck eggs, allergens: [eggs], strictestDiet: vegetarian, rawProtein: egg, nutrientRef: ciqual:22060, gramsPerPiece: 80, refusePercent: 12 }

# Cheese. Those usually made with animal rennet are omnivore.
cheese: { allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:12726, gramsPerCup: 113, gramsPerUnit: { slice: 21 } } # nearest food
cheddar: { synonyms: [cheddar cheese, sharp cheddar, tasty cheese, white cheddar, white cheddar cheese], parent: cheese, substitutes: [monterey-jack, colby, gouda], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:12726, gramsPerCup: 113, gramsPerUnit: { slice: 21 } }
monterey-jack: { name: Monterey Jack, synonyms: [Monterey Jack cheese, Jack cheese], parent: cheese, substitutes: [cheddar, pepper-jack, colby], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01025, gramsPerCup: 113, gramsPerUnit: { slice: 21 } }
pepper-jack: { name: pepper Jack, synonyms: [pepper Jack cheese], parent: cheese, substitutes: [monterey-jack], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01025, gramsPerCup: 113, gramsPerUnit: { slice: 21 } } # nearest food
colby: { name: Colby, synonyms: [Colby cheese, Colby Jack, red Leicester], parent: cheese, substitutes: [cheddar], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01011, gramsPerCup: 113, gramsPerUnit: { slice: 21 } }
mexican-cheese-blend: { name: Mexican cheese blend, synonyms: [Mexican blend cheese, taco cheese], parent: cheese, substitutes: [cheddar, monterey-jack], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01251, gramsPerCup: 113 }
american-cheese: { name: American cheese, synonyms: [processed cheese, cheese single], parent: cheese, substitutes: [cheddar], allergens: [soy, milk], strictestDiet: vegetarian, nutrientRef: ciqual:12300, gramsPerCup: 113, gramsPerUnit: { slice: 21 } }
swiss-cheese: { name: Swiss cheese, synonyms: [Emmental, Emmentaler, Jarlsberg], parent: cheese, substitutes: [gruyere, gouda], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:12115, gramsPerCup: 108, gramsPerUnit: { slice: 21 } }
gouda: { name: Gouda, synonyms: [smoked Gouda, Gouda cheese], parent: cheese, substitutes: [edam, cheddar], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:12736, gramsPerCup: 113, gramsPerUnit: { slice: 21 } }
edam: { name: Edam, synonyms: [Edam cheese], parent: cheese, substitutes: [gouda], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:12729, gramsPerCup: 113, gramsPerUnit: { slice: 21 } }
havarti: { name: Havarti, synonyms: [Havarti cheese], parent: cheese, substitutes: [gouda], allergens: [milk], strictestDiet: vegetarian }
muenster: { name: Muenster, synonyms: [Muenster cheese], parent: cheese, substitutes: [monterey-jack], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01030, gramsPerCup: 113, gramsPerUnit: { slice: 21 } }
gruyere: { name: Gruyère, synonyms: [Gruyère cheese], substitutes: [swiss-cheese, comte], allergens: [milk], strictestDiet: omnivore, nutrientRef: ciqual:12114, gramsPerCup: 108, gramsPerUnit: { slice: 21 } }
comte: { name: Comté, synonyms: [Comté cheese], substitutes: [gruyere], allergens: [milk], strictestDiet: omnivore, nutrientRef: ciqual:12110, gramsPerCup: 108 }
mozzarella: { synonyms: [mozzarella cheese, low-moisture mozzarella, pizza cheese], substitutes: [provolone], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01026, gramsPerCup: 112, gramsPerUnit: { slice: 21 } }
fresh-mozzarella: { synonyms: [buffalo mozzarella, bocconcini, mozzarella ball, mozzarella pearls, fresh mozzarella cheese], parent: mozzarella, allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:19590, gramsPerCup: 150, gramsPerPiece: 125, gramsPerUnit: { slice: 28 } }
string-cheese: { synonyms: [mozzarella string cheese, cheese stick], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01029, gramsPerCup: 132, gramsPerPiece: 28 }
burrata: { synonyms: [burrata cheese], substitutes: [fresh-mozzarella], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:12072, gramsPerPiece: 125 }
provolone: { synonyms: [provolone cheese], substitutes: [mozzarella], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:12716, gramsPerCup: 113, gramsPerUnit: { slice: 21 } }
fontina: { synonyms: [fontina cheese], substitutes: [gruyere, provolone], allergens: [milk], strictestDiet: omnivore, nutrientRef: ciqual:12121, gramsPerCup: 108, gramsPerUnit: { slice: 21 } }
parmesan: { name: Parmesan, synonyms: [Parmesan cheese, Parmigiano-Reggiano, Parmigiano, parm, Parmigiano-Reggiano cheese], substitutes: [grana-padano, pecorino, vegetarian-hard-cheese], allergens: [milk], strictestDiet: omnivore, nutrientRef: ciqual:12120, gramsPerCup: 100 }
grana-padano: { name: Grana Padano, substitutes: [parmesan], allergens: [eggs, milk], strictestDiet: omnivore, nutrientRef: ciqual:12123, gramsPerCup: 100 }
pecorino: { synonyms: [Pecorino Romano, Romano cheese, pecorino cheese, Pecorino Romano cheese], substitutes: [parmesan], allergens: [milk], strictestDiet: omnivore, nutrientRef: ciqual:12122, gramsPerCup: 100 }
vegetarian-hard-cheese: { synonyms: [vegetarian Parmesan, Italian-style hard cheese], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:12120, gramsPerCup: 100 } # nearest food
asiago: { name: Asiago, synonyms: [Asiago cheese], substitutes: [parmesan], allergens: [milk], strictestDiet: omnivore, nutrientRef: ciqual:12761, gramsPerCup: 100 }
manchego: { name: Manchego, synonyms: [Manchego cheese], substitutes: [pecorino], allergens: [eggs, milk], strictestDiet: omnivore, nutrientRef: ciqual:12747, gramsPerCup: 113, gramsPerUnit: { slice: 20 } } # nearest food
feta: { synonyms: [feta cheese, fetta], substitutes: [goat-cheese], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:12066, gramsPerCup: 150 }
goat-cheese: { synonyms: [goat's cheese, chèvre], substitutes: [feta], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:12805, gramsPerCup: 140 }
halloumi: { synonyms: [haloumi, halloumi cheese, grilling cheese], substitutes: [paneer], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01165, gramsPerCup: 150, gramsPerUnit: { slice: 28 } } # nearest food
paneer: { synonyms: [paneer cheese], substitutes: [halloumi], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01169, gramsPerCup: 150 } # nearest food
queso-fresco: { synonyms: [queso blanco], substitutes: [feta, cotija], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01228, gramsPerCup: 122 }
cotija: { synonyms: [cotija cheese], substitutes: [feta, queso-fresco], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01267, gramsPerCup: 120 }
oaxaca-cheese: { name: Oaxaca cheese, synonyms: [queso Oaxaca], substitutes: [mozzarella], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01026, gramsPerCup: 112 } # nearest food
blue-cheese: { synonyms: [bleu cheese], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:12520, gramsPerCup: 135 }
gorgonzola: { name: Gorgonzola, synonyms: [dolcelatte, Gorgonzola cheese], parent: blue-cheese, allergens: [milk], strictestDiet: omnivore, nutrientRef: ciqual:12524, gramsPerCup: 135 }
roquefort: { name: Roquefort, synonyms: [Roquefort cheese], parent: blue-cheese, allergens: [milk], strictestDiet: omnivore, nutrientRef: ciqual:12500, gramsPerCup: 135 }
stilton: { name: Stilton, synonyms: [Stilton cheese], parent: blue-cheese, allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:12520, gramsPerCup: 135 }
brie: { name: Brie, synonyms: [Brie cheese], substitutes: [camembert], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:12020, gramsPerCup: 144, gramsPerPiece: 227, gramsPerUnit: { slice: 20 } }
camembert: { name: Camembert, synonyms: [Camembert cheese], substitutes: [brie], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:12001, gramsPerCup: 144, gramsPerPiece: 250 }
taleggio: { name: Taleggio, synonyms: [Taleggio cheese], allergens: [milk], strictestDiet: omnivore }
cream-cheese: { synonyms: [soft cheese, Philadelphia, Neufchâtel], substitutes: [mascarpone], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01017, gramsPerCup: 232 }
garlic-and-herb-cheese: { synonyms: [Boursin], substitutes: [cream-cheese], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:12070, gramsPerCup: 230 }
mascarpone: { synonyms: [mascarpone cheese], substitutes: [cream-cheese], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:19584, gramsPerCup: 230 }
ricotta: { synonyms: [ricotta cheese, whole-milk ricotta], substitutes: [cottage-cheese], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01036, gramsPerCup: 246 }
ricotta-salata: { substitutes: [feta], allergens: [milk], strictestDiet: vegetarian }
cottage-cheese: { substitutes: [ricotta], allergens: [milk], strictestDiet: vegetarian, nutrientRef: usda:01012, gramsPerCup: 225 }
quark: { synonyms: [fromage frais, fromage blanc], substitutes: [greek-yogurt], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:19646, gramsPerCup: 240 }

# Plant-based alternatives
almond-milk: { substitutes: [oat-milk, soy-milk], allergens: [nuts], isLiquid: true, nutrientRef: ciqual:18107, gramsPerCup: 240 }
oat-milk: { substitutes: [soy-milk, almond-milk], allergens: [gluten], isLiquid: true, nutrientRef: ciqual:18899, gramsPerCup: 240 }
soy-milk: { synonyms: [soya milk, soymilk], substitutes: [oat-milk, almond-milk], allergens: [soy], isLiquid: true, nutrientRef: ciqual:18900, gramsPerCup: 243 }
rice-milk: { substitutes: [oat-milk], isLiquid: true, nutrientRef: ciqual:18904, gramsPerCup: 240 }
soy-yogurt: { synonyms: [soya yoghurt, vegan yogurt, dairy-free yogurt], substitutes: [coconut-yogurt], allergens: [soy], nutrientRef: ciqual:19693, gramsPerCup: 245 }
coconut-yogurt: { synonyms: [coconut yoghurt], substitutes: [soy-yogurt] }
vegan-butter: { synonyms: [plant butter, dairy-free spread, dairy-free butter], allergens: [soy], nutrientRef: ciqual:16593, gramsPerCup: 227 }
vegan-cheese: { synonyms: [dairy-free cheese], allergens: [soy, nuts], nutrientRef: ciqual:1029, gramsPerCup: 113, gramsPerUnit: { slice: 20 } }

# Chilled dough and wrappers
pizza-dough: { allergens: [gluten], nutrientRef: ciqual:37001, gramsPerPiece: 454 }
pie-crust: { plural: pie crusts, synonyms: [shortcrust pastry, pie dough, pie shell, piecrust, pie pastry], allergens: [gluten, milk], strictestDiet: omnivore, nutrientRef: ciqual:23410, gramsPerPiece: 210, gramsPerUnit: { sheet: 210 } }
vegetarian-pie-crust: { plural: vegetarian pie crusts, synonyms: [all-butter pie crust, all-butter shortcrust pastry], substitutes: [pie-crust], allergens: [gluten, milk], strictestDiet: vegetarian, nutrientRef: ciqual:23410, gramsPerPiece: 210, gramsPerUnit: { sheet: 210 } }
crescent-roll-dough: { synonyms: [crescent rolls, crescent dough], allergens: [gluten, soy, milk], strictestDiet: vegetarian, nutrientRef: ciqual:23420, gramsPerPiece: 28, gramsPerUnit: { can: 226, sheet: 226 } } # nearest food
biscuit-dough: { synonyms: [refrigerated biscuits, canned biscuits], allergens: [gluten, soy, milk], strictestDiet: vegetarian, nutrientRef: usda:18014, gramsPerPiece: 58, gramsPerUnit: { can: 462 } }
wonton-wrapper: { plural: wonton wrappers, synonyms: [wonton skin], substitutes: [dumpling-wrapper], allergens: [gluten, eggs], strictestDiet: vegetarian, nutrientRef: ciqual:9815, gramsPerPiece: 8, gramsPerUnit: { sheet: 8 } } # nearest food
egg-roll-wrapper: { plural: egg roll wrappers, substitutes: [spring-roll-wrapper], allergens: [gluten, eggs], strictestDiet: vegetarian, nutrientRef: ciqual:9815, gramsPerPiece: 25, gramsPerUnit: { sheet: 25 } } # nearest food
dumpling-wrapper: { plural: dumpling wrappers, synonyms: [gyoza wrapper, gow gee wrapper, potsticker wrapper], substitutes: [wonton-wrapper], allergens: [gluten], nutrientRef: ciqual:9815, gramsPerPiece: 8, gramsPerUnit: { sheet: 8 } } # nearest food
